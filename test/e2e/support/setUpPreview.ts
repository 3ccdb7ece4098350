import { servePreview } from './servePreview';

/** Set `PREVIEW_URL` to test a running `npm run dev` instead of the build. */
export default async function setUpPreview() {
  if (process.env.PREVIEW_URL) return;
  const { url, stop } = await servePreview();
  process.env.PREVIEW_URL = url;
  return stop;
}
