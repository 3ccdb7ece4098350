import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { IconName } from '@/components/ui/Icon';
import { ARTWORK_COLORS, FILE_CATEGORY_COLORS } from '@/constants/colors';
import type { FileCategory } from '@/lib/files/fileTypes';

import { GlyphArtwork } from './GlyphArtwork';

const GLYPHS: Record<FileCategory, IconName | undefined> = {
  image: 'image',
  video: 'play',
  audio: 'music-note',
  pdf: 'file-pdf-box',
  document: 'text',
  spreadsheet: 'table',
  presentation: 'chart-pie',
  archive: 'zip-box',
  app: 'android',
  code: 'code-tags',
  text: 'text',
  other: undefined,
};

export function FileTypeIcon({ category, size }: { category: FileCategory; size: number }): ReactElement {
  return (
    <GlyphArtwork size={size} glyph={GLYPHS[category]} glyphColor={ARTWORK_COLORS.foreground}>
      <Path
        d="M11 3h13l9 9v21a4 4 0 0 1-4 4H11a4 4 0 0 1-4-4V7a4 4 0 0 1 4-4z"
        fill={FILE_CATEGORY_COLORS[category]}
      />
      <Path d="M24 3l9 9h-6a3 3 0 0 1-3-3z" fill={ARTWORK_COLORS.foreground} fillOpacity={0.45} />
    </GlyphArtwork>
  );
}
