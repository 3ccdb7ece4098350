import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { IconName } from '@/components/ui/Icon';

const VIEW_BOX_SIZE = 40;
const GLYPH_SIZE = 15;
const GLYPH_TOP = 16;

interface GlyphArtworkProps {
  size: number;
  glyph: IconName | undefined;
  glyphColor: string;
  /** SVG shapes in a 40 by 40 view box. */
  children: ReactNode;
}

/** A drawn shape with an icon-font glyph on its lower half. */
export function GlyphArtwork({ size, glyph, glyphColor, children }: GlyphArtworkProps): ReactElement {
  const scale = size / VIEW_BOX_SIZE;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        {children}
      </Svg>
      {glyph && (
        <MaterialCommunityIcons
          name={glyph}
          size={GLYPH_SIZE * scale}
          color={glyphColor}
          style={[styles.glyph, { top: GLYPH_TOP * scale }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { position: 'absolute', left: 0, right: 0, textAlign: 'center' },
});
