import type { CreateZipOptions } from './ArchiveService';
import type { EnginePage } from './EnginePage';
import { EngineSession } from './EngineSession';
import { packBatches, takeNextBatch } from './protocol/batches';
import type { AppFunctions } from './protocol/sessionFunctions';
import { decodeChunks, encodeEntries } from './protocol/streamItems';

export async function* createZipChunks(
  page: EnginePage,
  { entries, summary, signal }: CreateZipOptions,
): AsyncGenerator<Uint8Array> {
  const inputBatches = packBatches(encodeEntries(entries));
  const appFunctions: Partial<AppFunctions> = {
    pullZipInput: () => session.serve(() => takeNextBatch(inputBatches)),
  };
  const session = new EngineSession(page, appFunctions, signal);
  try {
    yield* decodeChunks(session.readStream({ kind: 'writeZip', summary }));
  } finally {
    void session.close();
    await inputBatches.return(undefined);
  }
}
