// Bundles the engine into one self-contained HTML page, exported by generated/archiveEnginePage.ts.
import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';

/** The first Android WebView with the origin-private file system. */
const TARGET = 'chrome109';

const OUTPUT_DIRECTORY_URL = new URL('../generated/', import.meta.url);

async function bundleScript(entryPath, constantName, constantValue) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(entryPath, import.meta.url))],
    define: { [constantName]: JSON.stringify(constantValue) },
    // 7z-wasm imports these only when it runs in Node.
    external: ['crypto', 'fs', 'module', 'path', 'url'],
    mainFields: ['browser', 'main'],
    logOverride: { 'empty-import-meta': 'silent' },
    target: TARGET,
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles[0].text;
}

/** The policy allows the page's own script, its workers and WebAssembly, and no request of any kind. */
function createHtml(script) {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'; worker-src blob:`;
  return `<!doctype html><head><meta http-equiv="Content-Security-Policy" content="${policy}"><script>${script}</script>`;
}

const wasmBytes = await readFile(new URL(import.meta.resolve('7z-wasm/7zz.wasm')));
const workerScript = await bundleScript(
  'page/worker.ts',
  'SEVEN_ZIP_WASM',
  gzipSync(wasmBytes).toString('base64'),
);
const pageScript = await bundleScript('page/page.ts', 'WORKER_SOURCE', workerScript);

// Inside a function, the string stays in Hermes' memory-mapped bytecode until the engine first starts.
await mkdir(OUTPUT_DIRECTORY_URL, { recursive: true });
await writeFile(
  new URL('archiveEnginePage.ts', OUTPUT_DIRECTORY_URL),
  `export function getEnginePageHtml(): string {\n  return ${JSON.stringify(createHtml(pageScript))};\n}\n`,
);
