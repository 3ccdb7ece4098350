import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import type { IconName } from '@/components/ui/Icon';
import { ARTWORK_COLORS } from '@/constants/colors';

import { GlyphArtwork } from './GlyphArtwork';

/** Android's standard directories. */
const GLYPH_BY_PATH = new Map<string, IconName>([
  ['/Android', 'android'],
  ['/DCIM', 'camera'],
  ['/DCIM/Camera', 'camera'],
  ['/Documents', 'text-box'],
  ['/Download', 'arrow-down-bold'],
  ['/Movies', 'play'],
  ['/Music', 'music-note'],
  ['/Pictures', 'image'],
]);

export function DirectoryIcon({ path, size = 40 }: { path: string; size?: number }): ReactElement {
  return (
    <GlyphArtwork size={size} glyph={GLYPH_BY_PATH.get(path)} glyphColor={ARTWORK_COLORS.directoryGlyph}>
      <Path
        d="M3 10a4 4 0 0 1 4-4h7.5a4 4 0 0 1 2.8 1.2L20 10h13a4 4 0 0 1 4 4v10H3z"
        fill={ARTWORK_COLORS.directoryBack}
      />
      <Rect x={3} y={13} width={34} height={21} rx={4} fill={ARTWORK_COLORS.directoryFront} />
    </GlyphArtwork>
  );
}
