import { MEBIBYTE } from '@/lib/archives/archiveLimits';
import { type Batch, packBatches, takeNextBatch, unpackBatches } from '@/lib/archives/protocol/batches';
import { createSessionRpc, type SessionPort } from '@/lib/archives/protocol/createSessionRpc';
import type {
  AppFunctions,
  EngineFunctions,
  OpenArchiveRequest,
  StreamRequest,
} from '@/lib/archives/protocol/sessionFunctions';
import {
  decodeEntries,
  encodeChunks,
  encodeEntries,
  type StreamItem,
} from '@/lib/archives/protocol/streamItems';

import type { ArchiveReader, ReaderContext } from './ArchiveReader';
import type { EngineEnvironment } from './EngineEnvironment';
import type { ByteSource } from './io/ByteSource';
import { Spool } from './io/Spool';
import { openArchiveReader } from './openArchiveReader';
import { writeZip } from './zip/writeZip';

const PROGRESS_INTERVAL_BYTE_COUNT = 2 * MEBIBYTE;

/** Answers the calls of one session, until its worker is terminated. */
export function serveSession(port: SessionPort, environment: EngineEnvironment): void {
  const streams = new Map<number, AsyncGenerator<Batch, undefined>>();
  let lastStreamId = 0;
  let reader: ArchiveReader | undefined;

  const engineFunctions: EngineFunctions = {
    async openArchive(request) {
      const source: ByteSource = {
        size: request.size,
        readRange: async (range) => (await app.readArchiveRange(range)).bytes,
      };
      const context = createReaderContext(request, environment, app.reportDecodedBytes.asEvent);
      reader = await openArchiveReader(source, context);
      return reader.totals;
    },
    openStream(request) {
      lastStreamId += 1;
      streams.set(lastStreamId, packBatches(readStreamItems(request)));
      return lastStreamId;
    },
    async pullBatch(streamId) {
      const batches = streams.get(streamId);
      if (!batches) throw new RangeError(`No stream with streamId=${streamId}`);
      return takeNextBatch(batches);
    },
    async closeStream(streamId) {
      await streams.get(streamId)?.return(undefined);
      streams.delete(streamId);
    },
  };
  const app = createSessionRpc<AppFunctions, EngineFunctions>(engineFunctions, port);

  async function* readStreamItems(request: StreamRequest): AsyncGenerator<StreamItem> {
    if (request.kind === 'writeZip') {
      const entries = decodeEntries(unpackBatches(app.pullZipInput));
      yield* encodeChunks(writeZip(entries, request.summary));
    } else if (!reader) {
      throw new Error(`Stream kind=${request.kind} was opened before openArchive`);
    } else if (request.kind === 'listEntries') {
      for await (const entry of reader.listEntries()) yield { kind: 'entry', entry };
    } else if (request.kind === 'readEntries') {
      yield* encodeEntries(reader.readEntries());
    } else {
      yield* encodeChunks(reader.readEntry(request.index, request.range));
    }
  }
}

function createReaderContext(
  request: OpenArchiveRequest,
  environment: EngineEnvironment,
  sendProgress: (decodedByteCount: number) => void,
): ReaderContext {
  const budget = { remainingByteCount: request.maxSpoolByteCount };
  let reportedByteCount = 0;
  return {
    ...request,
    createSpool: async () => new Spool(await environment.createSpoolFile(), budget),
    loadSevenZipWasm: environment.loadSevenZipWasm,
    reportDecodedBytes(byteCount) {
      if (byteCount < reportedByteCount + PROGRESS_INTERVAL_BYTE_COUNT) return;
      reportedByteCount = byteCount;
      sendProgress(byteCount);
    },
  };
}
