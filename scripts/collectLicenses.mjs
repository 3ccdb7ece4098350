// Writes generated/licenses.json, which the "Open-source licenses" screen shows.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const FONT_PACKAGE_NAME = '@expo-google-fonts/inter';
const LICENSE_FILE_NAME = /licen[cs]e|copying|notice/i;
/** The dependencies of these packages are build tools, which the app does not contain. */
const TOOLCHAIN_PACKAGE_NAME = /^(expo(-.+)?|react-native(-reanimated|-worklets)?)$/;

function readManifest(packageDirectory) {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

function readLicenseText(packageDirectory) {
  return readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_NAME.test(entry.name))
    .map((entry) => readFileSync(path.join(packageDirectory, entry.name), 'utf8').trim())
    .join('\n\n');
}

function addLicenses(licenseByName, packageNames, parentDirectory) {
  for (const name of packageNames) {
    if (licenseByName.has(name) || name.startsWith('@types/')) continue;

    const nestedDirectory = path.join(parentDirectory, 'node_modules', name);
    const directory = existsSync(nestedDirectory) ? nestedDirectory : path.join('node_modules', name);
    const { version, license = 'See text', dependencies = {} } = readManifest(directory);
    licenseByName.set(name, { name, version, license, text: readLicenseText(directory) });
    if (!TOOLCHAIN_PACKAGE_NAME.test(name)) addLicenses(licenseByName, Object.keys(dependencies), directory);
  }
}

const licenseByName = new Map();
addLicenses(licenseByName, [...Object.keys(readManifest('.').dependencies), FONT_PACKAGE_NAME], '.');
const licenses = [...licenseByName.values()].sort((first, second) => first.name.localeCompare(second.name));
mkdirSync('generated', { recursive: true });
writeFileSync('generated/licenses.json', JSON.stringify(licenses));
