import 'core-js/es/typed-array/from-base64';
import 'core-js/es/typed-array/to-base64';

import { createRef, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DevicePlatform } from '@/DevicePlatform';
import { createPageMount } from '@/lib/archives/createPageMount';

import { getEnginePageHtml } from '../../generated/archiveEnginePage';

/** Gives the page the message path that react-native-webview provides on Android. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data) };
  addEventListener('message', ({ source, data }) => {
    if (source === parent) document.dispatchEvent(new MessageEvent('message', { data }));
  });
</script>`;

/** Runs the phone's engine page in a hidden iframe of the preview. */
export function createIframeEngine(): Pick<DevicePlatform, 'archiveEngineHost' | 'ArchiveEngineView'> {
  const iframeRef = createRef<HTMLIFrameElement>();
  const { store, start } = createPageMount((message) =>
    iframeRef.current?.contentWindow?.postMessage(message),
  );
  window.addEventListener('message', ({ source, data }: MessageEvent<string>) => {
    if (source === iframeRef.current?.contentWindow) store.getState()?.listener.onMessage(data);
  });

  function ArchiveEngineView(): ReactNode {
    const page = useStore(store);
    if (!page) return null;
    const html = getEnginePageHtml().replace('<head>', `<head>${BRIDGE_SCRIPT}`);
    return <iframe key={page.key} ref={iframeRef} title="Archive engine" srcDoc={html} hidden />;
  }

  return {
    ArchiveEngineView,
    archiveEngineHost: {
      start,
      encodeBase64: (bytes) => bytes.toBase64(),
      decodeBase64: (text) => Uint8Array.fromBase64(text),
      async getFreeSpoolBytes() {
        const { quota = 0, usage = 0 } = await navigator.storage.estimate();
        return quota - usage;
      },
    },
  };
}
