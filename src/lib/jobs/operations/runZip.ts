import { assertEntryCount } from '@/lib/archives/archiveLimits';
import { sumSizes } from '@/lib/files/sumSizes';

import { planZipEntries } from '../archive/planZipEntries';
import { readZipEntries } from '../archive/readZipEntries';
import type { ZipRequest } from '../JobRequest';
import type { OperationContext } from '../OperationContext';
import { findRemainingSources } from '../transfer/findRemainingSources';
import { scanSources } from '../transfer/scanSources';
import { openDestination } from '../write/openDirectories';
import { writeStream } from '../write/writeStream';

/** A zip holds every source or is not written at all: users delete what they believe to be archived. */
export async function runZip(context: OperationContext, request: ZipRequest): Promise<void> {
  const { archives, progress, signal } = context;
  const sources = await findRemainingSources(context, request.sources);
  const tree = await scanSources(context, sources);
  if (progress.outcomes.some(({ kind }) => kind === 'failed')) return;

  const plannedEntries = await planZipEntries(context, sources, tree);
  assertEntryCount(plannedEntries.length);
  const directory = await openDestination(context, request.destination);
  const chunks = archives.createZipChunks({
    entries: readZipEntries(context, plannedEntries),
    summary: {
      entryCount: plannedEntries.length,
      byteCount: sumSizes(plannedEntries.map(({ item }) => item)),
    },
    signal,
  });
  const name = request.archiveName;
  try {
    await writeStream(context, {
      key: 'zip',
      source: { path: name },
      directory,
      name,
      size: null,
      modifiedAt: null,
      chunks,
    });
  } finally {
    // Releases the engine when a failed write has abandoned the chunks.
    await chunks.return(undefined);
  }
}
