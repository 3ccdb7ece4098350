import { getParentPath, ROOT_PATH } from '@/lib/files/paths';
import type { VolumeProvider } from '@/lib/volumes/VolumeProvider';

import type { FakeCloudProvider } from '../volumes/FakeCloudProvider';
import { encodeContent, writeFileTree } from '../volumes/fileTrees';
import {
  createBucketSamples,
  createInternalSamples,
  createPhotoSource,
  createSdCardSamples,
  createShareSamples,
  type SampleFile,
} from './sampleTrees';

export interface SampleVolumes {
  internal: VolumeProvider;
  sdCard: VolumeProvider;
  share: VolumeProvider;
  /** Only `putObject` can backdate an upload. */
  bucket: Pick<FakeCloudProvider, 'putObject'>;
}

const DAY_MS = 24 * 60 * 60 * 1000;

/** Fills four empty volumes with the preview's files. Needs a browser, because it draws on a canvas. */
export async function writeSampleFiles({ internal, sdCard, share, bucket }: SampleVolumes): Promise<void> {
  const now = Date.now();
  const getPhoto = createPhotoSource();

  await writeSamples(internal, createInternalSamples(getPhoto), now);
  await writeSamples(sdCard, createSdCardSamples(getPhoto), now);
  await sdCard.createDirectory('/Backups');
  await writeSamples(share, createShareSamples(getPhoto), now);
  for (const [path, ageInDays, content] of createBucketSamples(getPhoto)) {
    bucket.putObject(path, encodeContent(await content), subtractDays(now, ageInDays));
  }
}

function subtractDays(time: number, dayCount: number): number {
  return time - Math.round(dayCount * DAY_MS);
}

/** Writes the oldest file first, so each directory ends with the date of its newest descendant. */
async function writeSamples(provider: VolumeProvider, samples: SampleFile[], now: number): Promise<void> {
  const oldestFirstSamples = [...samples].sort(([, firstAge], [, secondAge]) => secondAge - firstAge);
  for (const [filePath, ageInDays, content] of oldestFirstSamples) {
    await writeFileTree(provider, { [filePath]: await content });
    for (let path = filePath; path !== ROOT_PATH; path = getParentPath(path)) {
      await provider.setModifiedAt?.(path, subtractDays(now, ageInDays));
    }
  }
}
