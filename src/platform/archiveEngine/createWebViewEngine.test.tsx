import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createWebViewEngine } from './createWebViewEngine';

const mockPostMessage = jest.fn();
const mockAnswerLoadRequest = jest.fn();

// Only the native parts are replaced, so react-native-webview's own Android component runs.
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: { postMessage: (_view, message) => mockPostMessage(message) },
}));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: (shouldStart) => mockAnswerLoadRequest(shouldStart),
}));
jest.mock('react-native-quick-base64', () => ({}));

afterEach(() => jest.clearAllMocks());

function findWebView() {
  return screen.container.queryAll((element) => element.type === 'RNCWebView')[0];
}

async function startEngine() {
  const { archiveEngineHost: host, ArchiveEngineView } = createWebViewEngine();
  const listener = { onMessage: jest.fn(), onCrash: jest.fn() };
  await render(<ArchiveEngineView />);
  return { host, listener, channel: await act(() => host.start(listener)) };
}

function emitNativeEvent(handlerName: string, nativeEvent: object) {
  return act(() => findWebView().props[handlerName]({ nativeEvent }));
}

describe('the WebView engine host', () => {
  it('renders no WebView before the engine starts', async () => {
    const { ArchiveEngineView } = createWebViewEngine();

    await render(<ArchiveEngineView />);

    expect(screen.toJSON()).toBeNull();
  });

  it('loads the bundled page in a secure context without file or network access', async () => {
    await startEngine();

    const { newSource, allowFileAccess, messagingEnabled } = findWebView().props;
    expect({ allowFileAccess, messagingEnabled }).toEqual({ allowFileAccess: false, messagingEnabled: true });
    expect(newSource.baseUrl).toMatch(/^https:\/\/.*\.invalid\/$/);
    expect(newSource.html.slice(0, 200)).toContain(`content="default-src 'none';`);
  });

  it('posts a message through the native command, unchanged', async () => {
    const { channel } = await startEngine();

    channel.postMessage('"</script>`${password}`');

    expect(mockPostMessage).toHaveBeenCalledWith('"</script>`${password}`');
  });

  it('delivers the page’s messages', async () => {
    const { listener } = await startEngine();

    await emitNativeEvent('onMessage', { data: 'ready' });

    expect(listener.onMessage).toHaveBeenCalledWith('ready');
  });

  it('refuses a navigation without passing it to the browser', async () => {
    await startEngine();

    await emitNativeEvent('onShouldStartLoadWithRequest', { url: 'intent://example', lockIdentifier: 1 });

    expect(mockAnswerLoadRequest).toHaveBeenCalledWith(false);
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  it('reports a crash when the render process has ended', async () => {
    const { listener } = await startEngine();

    await emitNativeEvent('onRenderProcessGone', { didCrash: false });

    expect(listener.onCrash).toHaveBeenCalledTimes(1);
  });

  it('reports a crash when the app’s root is unmounted while the engine runs', async () => {
    const { listener } = await startEngine();

    await screen.unmount();

    expect(listener.onCrash).toHaveBeenCalledTimes(1);
  });

  it('unmounts the WebView when the channel is closed', async () => {
    const { channel } = await startEngine();

    await act(() => channel.close());

    expect(findWebView()).toBeUndefined();
  });

  it('creates a new WebView for a page that starts in the same render as the last one closes', async () => {
    const { host, listener, channel } = await startEngine();
    const firstModuleName = findWebView().props.messagingModuleName;

    await act(() => {
      channel.close();
      host.start(listener);
    });

    expect(findWebView().props.messagingModuleName).not.toBe(firstModuleName);
  });
});
