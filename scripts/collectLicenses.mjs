// Writes generated/licenses.json, which the "Open-source licenses" screen shows.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const FONT_PACKAGE_NAME = '@expo-google-fonts/inter';
const LICENSE_FILE_NAME = /licen[cs]e|copying|notice/i;
/** The dependencies of these packages are build tools, which the app does not contain. */
const TOOLCHAIN_PACKAGE_NAME = /^(expo(-.+)?|react-native(-reanimated|-worklets)?)$/;

/** For packages whose manifest only points to a file. */
const LICENSE_LABELS = { '7z-wasm': '7-Zip, LGPL-2.1 with the unRAR restriction' };

function readManifest(packageDirectory) {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

function readLicenseText(packageDirectory) {
  return readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_NAME.test(entry.name))
    .map((entry) => readFileSync(path.join(packageDirectory, entry.name), 'utf8').trim())
    .join('\n\n');
}

/** Joins the hard-wrapped lines of each paragraph, so that the text reflows on a narrow screen. */
function unwrapLines(text) {
  return text.replace(/^[ \t]+|\r/gm, '').replace(/(?<=\S) *\n(?=\S)/g, ' ');
}

function addLicenses(licenseByName, packageNames, parentDirectory) {
  for (const name of packageNames) {
    if (licenseByName.has(name) || name.startsWith('@types/')) continue;

    const nestedDirectory = path.join(parentDirectory, 'node_modules', name);
    const directory = existsSync(nestedDirectory) ? nestedDirectory : path.join('node_modules', name);
    const { version, license, dependencies = {} } = readManifest(directory);
    const text = unwrapLines(readLicenseText(directory)) || `Licensed under ${license}.`;
    licenseByName.set(name, { name, version, license: LICENSE_LABELS[name] ?? license, text });
    if (!TOOLCHAIN_PACKAGE_NAME.test(name)) addLicenses(licenseByName, Object.keys(dependencies), directory);
  }
}

const licenseByName = new Map();
addLicenses(licenseByName, [...Object.keys(readManifest('.').dependencies), FONT_PACKAGE_NAME], '.');
const licenses = [...licenseByName.values()].sort((first, second) => first.name.localeCompare(second.name));
mkdirSync('generated', { recursive: true });
writeFileSync('generated/licenses.json', JSON.stringify(licenses));
