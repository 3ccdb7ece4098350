import path from 'node:path';

import { context } from 'esbuild';

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function servePreview() {
  const server = await context({});
  const { port } = await server.serve({
    host: '127.0.0.1',
    port: 0,
    servedir: path.resolve(__dirname, '../../../dev/dist'),
  });
  return { url: `http://127.0.0.1:${port}`, stop: () => server.dispose() };
}
