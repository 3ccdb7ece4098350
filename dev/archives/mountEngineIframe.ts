import type { EngineChannel } from '@/lib/archives/ArchiveEngineHost';

import { getEnginePageHtml } from '../../generated/archiveEnginePage';

/** Precedes the page's content security policy, which would block it. */
const BRIDGE_SCRIPT = '<script>window.ReactNativeWebView = frameElement.bridge</script>';

/** Runs the engine page in a hidden iframe, with the message path of react-native-webview on Android. */
export function mountEngineIframe(onMessage: (message: string) => void): EngineChannel {
  const iframe = Object.assign(document.createElement('iframe'), {
    hidden: true,
    srcdoc: getEnginePageHtml().replace('<head>', `<head>${BRIDGE_SCRIPT}`),
    bridge: { postMessage: onMessage },
  });
  document.documentElement.append(iframe);
  return {
    postMessage: (data) => iframe.contentDocument?.dispatchEvent(new MessageEvent('message', { data })),
    close: () => iframe.remove(),
  };
}
