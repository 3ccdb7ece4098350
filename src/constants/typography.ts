import { StyleSheet } from 'react-native';

/** On Android each weight is its own family, so no style sets `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = StyleSheet.create({
  pageTitle: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  dialogTitle: { fontFamily: semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  barTitle: { fontFamily: semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  control: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18, fontVariant: ['tabular-nums'] },
  note: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  toolbar: { fontFamily: medium, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof TEXT_STYLES;

/** The font scale's cap for labels in bars whose width is fixed. Each of them also has an icon. */
export const BAR_MAX_FONT_SCALE = 1.15;
