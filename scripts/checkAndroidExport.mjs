/** Reports on the output of `expo export --platform android --source-maps --dump-assetmap`. */
import fs from 'node:fs';
import path from 'node:path';

import prettyBytes from 'pretty-bytes';

const OUTPUT_DIRECTORY = 'dist';
/** Source map paths start at the project's root. */
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE = /^\/(dev|test|bench)\//;

const readOutputJson = (filePath) =>
  JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
const formatFileSize = (filePath) => prettyBytes(fs.statSync(filePath).size);

const bundlePath = readOutputJson('metadata.json').fileMetadata.android.bundle;
const { sources } = readOutputJson(`${bundlePath}.map`);
const assetPaths = Object.values(readOutputJson('assetmap.json')).flatMap((asset) => asset.files);

console.log(
  `Bundle: ${formatFileSize(path.join(OUTPUT_DIRECTORY, bundlePath))} from ${sources.length} modules`,
);
for (const fontPath of assetPaths.filter((assetPath) => /\.[ot]tf$/.test(assetPath))) {
  console.log(`Font: ${path.basename(fontPath)}, ${formatFileSize(fontPath)}`);
}

if (!sources.includes(ENTRY_SOURCE)) {
  throw new Error(`The source map lacks ${ENTRY_SOURCE}, so its paths cannot be checked`);
}
const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
if (developmentSources.length > 0) {
  throw new Error(`The Android bundle holds development files: ${developmentSources.join(', ')}`);
}
