import createSevenZip, { type FileSystem } from '7z-wasm';

import { createLineDecoder } from '../io/createLineDecoder';
import type { Spool } from '../io/Spool';

export interface SevenZipRun {
  wasmBinary: ArrayBuffer;
  archive: Spool;
  /** The command and its switches. The archive's path is appended. */
  commandArguments: string[];
  /** `bytes` is a view of 7-Zip's memory, valid during the call. What this throws, `runSevenZip` throws. */
  onOutput(bytes: Uint8Array): void;
  /** Receives each line of standard error. It must not throw. */
  onLogLine?(line: string): void;
}

export interface SevenZipResult {
  /** Null when 7-Zip threw an exception. */
  exitCode: number | null;
  /** 7-Zip tried to read a password from standard input. */
  hasPrompted: boolean;
}

/** 7-Zip names an entry that has no name of its own after the archive. */
export const UNNAMED_ENTRY_NAME = 'bifold-unnamed-entry';

const ARCHIVE_PATH = `/${UNNAMED_ENTRY_NAME}.bin`;
const FIRST_UNUSED_DEVICE_MAJOR = 100;
const READ_WRITE_MODE = 0o666;

type DeviceTransfer = (
  stream: unknown,
  heap: Int8Array,
  offset: number,
  length: number,
  position: number,
) => number;

interface DeviceOperations {
  read?: DeviceTransfer;
  write?: DeviceTransfer;
  llseek?(stream: { position: number }, offset: number, whence: 0 | 1 | 2): number;
}

/**
 * Runs one command in a new instance. The archive and the standard streams are Emscripten devices, so no data
 * accumulates in its in-memory file system, and 7-Zip never creates a file from an entry's name.
 */
export async function runSevenZip(run: SevenZipRun): Promise<SevenZipResult> {
  const { wasmBinary, archive, commandArguments, onOutput, onLogLine } = run;
  const { FS, callMain } = await createSevenZip({ wasmBinary, noFSInit: true });

  let hasPrompted = false;
  createDevices(FS, {
    [ARCHIVE_PATH]: {
      read: createTransfer((target, position) => archive.readInto(target, position)),
      llseek: (stream, offset, whence) => offset + ([0, stream.position, archive.size] as const)[whence],
    },
    '/stdin': {
      read() {
        hasPrompted = true;
        return 0;
      },
    },
    '/stdout': createOutputDevice(onOutput),
    // On a terminal, 7-Zip would replace the control characters in names, which its listing keeps.
    '/stderr': createOutputDevice(createLineDecoder((line) => onLogLine?.(line))),
  });
  // These receive the file descriptors 0, 1 and 2.
  FS.open('/stdin', 'r');
  FS.open('/stdout', 'w');
  FS.open('/stderr', 'w');

  try {
    // The library's types omit the return value.
    const exitCode = Number(callMain([...commandArguments, ARCHIVE_PATH]));
    return { exitCode, hasPrompted };
  } catch (error) {
    // This build cannot catch C++ exceptions: each one arrives here as its address.
    if (typeof error !== 'number') throw error;
    return { exitCode: null, hasPrompted };
  }
}

function createDevices(fileSystem: FileSystem, operationsByPath: Record<string, DeviceOperations>): void {
  for (const [minor, [path, operations]] of Object.entries(operationsByPath).entries()) {
    const device = fileSystem.makedev(FIRST_UNUSED_DEVICE_MAJOR, minor);
    fileSystem.registerDevice(device, operations);
    fileSystem.mkdev(path, READ_WRITE_MODE, device);
  }
}

function createOutputDevice(onBytes: (bytes: Uint8Array) => void): DeviceOperations {
  return {
    write: createTransfer((bytes) => {
      onBytes(bytes);
      return bytes.length;
    }),
  };
}

function createTransfer(transferBytes: (bytes: Uint8Array, position: number) => number): DeviceTransfer {
  return (_stream, heap, offset, length, position) =>
    transferBytes(new Uint8Array(heap.buffer, offset, length), position);
}
