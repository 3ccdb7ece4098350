import type { ColorRole } from '@/constants/colors';

export const TONE_COLORS = {
  accent: { background: 'secondaryContainer', foreground: 'primary' },
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  success: { background: 'successContainer', foreground: 'onSuccessContainer' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type Tone = keyof typeof TONE_COLORS;
