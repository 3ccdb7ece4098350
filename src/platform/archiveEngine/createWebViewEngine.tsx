import { Paths } from 'expo-file-system';
import { createRef, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { WebView } from 'react-native-webview';
import { createStore, useStore } from 'zustand';

import type { DevicePlatform } from '@/DevicePlatform';
import type { EngineListener } from '@/lib/archives/ArchiveEngineHost';
import { createId } from '@/lib/storage/createId';

import { getEnginePageHtml } from '../../../generated/archiveEnginePage';

/** Never requested. An https origin makes the page a secure context, which its spool files require. */
const ENGINE_BASE_URL = 'https://archive-engine.invalid/';

interface MountedPage {
  /** A page that replaces another needs a new WebView: one whose process has ended cannot be reused. */
  key: string;
  listener: EngineListener;
}

export function createWebViewEngine(): Pick<DevicePlatform, 'archiveEngineHost' | 'ArchiveEngineView'> {
  const webViewRef = createRef<WebView<object>>();
  const store = createStore<MountedPage | null>(() => null);

  function ArchiveEngineView(): ReactNode {
    const page = useStore(store);
    // Android destroys the WebView with the activity, while the foreground service keeps jobs running.
    useEffect(() => () => store.getState()?.listener.onCrash(), []);
    if (!page) return null;

    return (
      <View key={page.key} style={styles.hidden} importantForAccessibility="no-hide-descendants">
        <WebView
          ref={webViewRef}
          source={{ html: getEnginePageHtml(), baseUrl: ENGINE_BASE_URL }}
          onMessage={(event) => page.listener.onMessage(event.nativeEvent.data)}
          onRenderProcessGone={page.listener.onCrash}
          onError={page.listener.onCrash}
          // A URL outside the whitelist would open in the browser, so all of them go to the callback.
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={() => false}
          allowFileAccess={false}
        />
      </View>
    );
  }

  return {
    ArchiveEngineView,
    archiveEngineHost: {
      start(listener) {
        store.setState({ key: createId(), listener }, true);
        return {
          postMessage: (message) => webViewRef.current?.postMessage(message),
          close: () => store.setState(null, true),
        };
      },
      encodeBase64: (bytes) => fromByteArray(bytes),
      decodeBase64: (text) => toByteArray(text),
      getFreeSpoolBytes: async () => Paths.availableDiskSpace,
    },
  };
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
