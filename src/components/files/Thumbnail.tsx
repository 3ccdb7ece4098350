import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useVolume } from '@/hooks/useVolume';
import type { FileItem } from '@/lib/files/FileItem';

interface ThumbnailProps {
  item: FileItem;
  size: DimensionValue;
  /** Shown until the image has loaded, when it cannot be decoded, and for a file that is not on the device. */
  fallback: ReactElement;
}

export function Thumbnail({ item, size, fallback }: ThumbnailProps): ReactElement {
  const localUri = useVolume(item.volumeId)?.provider.getLocalUri?.(item.path);
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  if (localUri === undefined) return fallback;

  // expo-image caches a local file by its URI alone. The fragment gives an overwritten file a new cache entry.
  const uri = `${localUri}#${item.modifiedAt}-${item.size}`;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {loadedUri !== uri && fallback}
      <Image
        source={{ uri }}
        recyclingKey={uri}
        cachePolicy="memory"
        contentFit="cover"
        onLoad={() => setLoadedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.tag,
    pointerEvents: 'none',
  },
});
