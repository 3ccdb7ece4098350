import { createFrameRouter, type SessionWorker, type SessionWorkerOptions } from '../createFrameRouter';
import { postPayload } from './postPayload';
import { deleteAbandonedSpools, deleteSessionSpools } from './spoolStorage';
import { WEB_BASE64_CODEC } from './webBase64Codec';

/** The bundle of `worker.ts`, defined by the build script. */
declare const WORKER_SOURCE: string;

/** Defined by react-native-webview before the page's script runs. */
declare const ReactNativeWebView: { postMessage(message: string): void };

const workerUrl = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' }));

function startWorker({ sessionId, onPayload, onError }: SessionWorkerOptions): SessionWorker {
  const worker = new Worker(workerUrl, { name: sessionId });
  worker.addEventListener('message', (event) => onPayload(event.data));
  worker.addEventListener('error', (event) => onError(event.message));
  return {
    post: (payload) => postPayload(worker, payload),
    terminate() {
      worker.terminate();
      return deleteSessionSpools(sessionId);
    },
  };
}

const { routeMessage, reportReady } = createFrameRouter({
  codec: WEB_BASE64_CODEC,
  postToApp: (message) => ReactNativeWebView.postMessage(message),
  startWorker,
});

// On Android, react-native-webview dispatches the event on `document`, and it does not bubble.
document.addEventListener('message', (event) => routeMessage((event as MessageEvent<string>).data));

void deleteAbandonedSpools().finally(reportReady);
