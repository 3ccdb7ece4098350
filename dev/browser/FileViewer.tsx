import { bytesToHex } from '@noble/hashes/utils.js';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatByteSize } from '@/lib/text/quantities';

import type { ExportedFile, FakeDevice } from '../device/FakeDevice';

const MAX_TEXT_BYTE_COUNT = 100_000;
const MAX_HEX_BYTE_COUNT = 512;

/** Substitutes for the external app that receives an opened or shared file, and shows the file's real bytes. */
export function FileViewer({ device }: { device: FakeDevice }): ReactElement | null {
  const file = useStore(device.exportedFile);
  if (!file) return null;

  const title = file.action === 'open' ? 'Open with' : 'Share';
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="preview-panel"
      aria-label={title}
      onClose={() => device.exportedFile.setState(null)}
    >
      <header>
        <div>
          <h2>{file.name}</h2>
          {title} · {formatByteSize(file.bytes.length)}
        </div>
        <form method="dialog">
          <button>Close</button>
        </form>
      </header>
      {renderContent(file)}
    </dialog>
  );
}

function renderContent({ bytes, mimeType, name, uri }: ExportedFile): ReactElement {
  if (mimeType.startsWith('image/')) return <img src={uri} alt={name} />;
  if (mimeType.startsWith('video/')) return <video src={uri} controls />;
  if (mimeType.startsWith('audio/')) return <audio src={uri} controls />;
  if (mimeType === 'application/pdf') return <iframe src={uri} title={name} />;

  const leadingBytes = bytes.subarray(0, MAX_HEX_BYTE_COUNT);
  if (leadingBytes.includes(0)) return <pre>{bytesToHex(leadingBytes).replace(/../g, '$& ')}</pre>;
  return <pre>{new TextDecoder().decode(bytes.subarray(0, MAX_TEXT_BYTE_COUNT))}</pre>;
}
