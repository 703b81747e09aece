export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
  form: 28,
  target: 44,
};

export const radius = { bubble: 8, control: 12, card: 14, dialog: 20, sheet: 24, pill: 999 };

export const FADE_MS = 180;

// Each weight is its own family: Android ignores fontWeight on a font loaded at run time.
export const fonts = {
  regular: 'Roboto-Regular',
  italic: 'Roboto-Italic',
  medium: 'Roboto-Medium',
  semiBold: 'Roboto-SemiBold',
  bold: 'Roboto-Bold',
};

export const type = {
  hero: { fontFamily: fonts.bold, fontSize: 25, lineHeight: 31 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  headline: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15.5, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  article: { fontFamily: fonts.regular, fontSize: 16.5, lineHeight: 26 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
};
