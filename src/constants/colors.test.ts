import { TONE_COLORS } from '@/components/ui/tones';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

const SURFACE_ROLES = ['background', 'surface', 'elevatedSurface', 'floatingSurface', 'secondaryContainer'];
const ROW_ROLES = [...SURFACE_ROLES, 'surfaceVariant', 'warningContainer'];

const TEXT_ROLE_PAIRS = [
  ...ROW_ROLES.flatMap((role) => [
    ['onSurface', role],
    ['onSurfaceVariant', role],
  ]),
  ...SURFACE_ROLES.flatMap((role) => [
    ['primary', role],
    ['error', role],
  ]),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onSurface', 'primaryContainer'],
  ['inverseOnSurface', 'inverseSurface'],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS }))('the %s theme', (_, colors) => {
  it.each(TEXT_ROLE_PAIRS)('has a contrast of at least 4.5 for %s on %s', (textRole, backgroundRole) => {
    const luminances = [getLuminance(colors[textRole]), getLuminance(colors[backgroundRole])];

    expect((Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)).toBeGreaterThanOrEqual(4.5);
  });
});
