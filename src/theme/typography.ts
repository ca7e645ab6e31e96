/** Each name is a file of assets/fonts/ and also that font's PostScript name. */
export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  medium: 'AtkinsonHyperlegibleNext-Medium',
  semibold: 'AtkinsonHyperlegibleNext-SemiBold',
  bold: 'AtkinsonHyperlegibleNext-Bold',
} as const;

export type FontWeightName = keyof typeof fontFamilies;

export const textVariants = {
  display: {fontFamily: fontFamilies.bold, fontSize: 48, lineHeight: 56},
  title: {
    fontFamily: fontFamilies.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  headline: {fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28},
  section: {fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20},
  caption: {fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 17},
} as const;

export type TextVariant = keyof typeof textVariants;

/** Limit on system text scaling: beyond it, single words no longer fit a small phone. */
export const MAX_FONT_SCALE = 2;

/** Limit on system text scaling inside controls that cannot grow, such as the tab bar. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
