import JSZip from 'jszip';
import { packTar } from 'modern-tar';
import { gzip } from 'pako';

import { encodeContent } from '../volumes/fileTrees';

/** Content by entry name. Names are stored as given, unsafe ones included. */
type ArchiveEntries = Record<string, string | Uint8Array>;

export function createZip(entries: ArchiveEntries): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) zip.file(name, content, { createFolders: false });
  return zip.generateAsync({ type: 'uint8array' });
}

export function createTar(entries: ArchiveEntries): Promise<Uint8Array> {
  return packTar(
    Object.entries(entries).map(([name, content]) => {
      const body = encodeContent(content);
      return { header: { name, size: body.length }, body };
    }),
  );
}

export async function createTarGz(entries: ArchiveEntries): Promise<Uint8Array> {
  return gzip(await createTar(entries));
}
