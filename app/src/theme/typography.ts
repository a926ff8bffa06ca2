import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  hero: { fontSize: 36, lineHeight: 41, fontWeight: '800', letterSpacing: -0.9 },
  title: { fontSize: 32, lineHeight: 37, fontWeight: '800', letterSpacing: -0.8 },
  reading: { fontSize: 30, lineHeight: 35, fontWeight: '800', letterSpacing: -0.6 },
  heading: { fontSize: 26, lineHeight: 31, fontWeight: '800', letterSpacing: -0.6 },
  section: { fontSize: 18, lineHeight: 23, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700', letterSpacing: 0 },
  control: { fontSize: 14, lineHeight: 19, fontWeight: '600', letterSpacing: 0 },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: 1, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The largest system font scale for text that is already large or sits in a control of fixed size. */
export const COMPACT_FONT_SCALE = 1.3;
