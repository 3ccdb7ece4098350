import { type FakeCloudOptions, FakeCloudProvider } from '../../dev/volumes/FakeCloudProvider';
import { encodeContent } from '../../dev/volumes/fileTrees';

/** A bucket with the volume id `bucket` that holds `textsByPath` and no directory markers. */
export function createBucket(textsByPath: Record<string, string> = {}, options?: FakeCloudOptions) {
  const bucket = new FakeCloudProvider('bucket', options);
  for (const [path, text] of Object.entries(textsByPath)) bucket.putObject(path, encodeContent(text));
  return bucket;
}
