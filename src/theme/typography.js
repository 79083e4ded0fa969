export const textVariants = {
  display: {fontSize: 28, lineHeight: 34, weight: 'bold'},
  heading: {fontSize: 20, lineHeight: 28, weight: 'bold'},
  title: {fontSize: 16, lineHeight: 22, weight: 'semibold'},
  input: {fontSize: 16, lineHeight: 24, weight: 'regular'},
  label: {fontSize: 14, lineHeight: 20, weight: 'semibold'},
  body: {fontSize: 14, lineHeight: 20, weight: 'regular'},
  caption: {fontSize: 12, lineHeight: 16, weight: 'regular'},
};

export const MAX_FONT_SCALE = 2;

// Large type needs less magnification, as in both platforms' own scaling.
export const MAX_FONT_SCALES_BY_VARIANT = {display: 1.4, heading: 1.6};

// Android resolves a font by file name and iOS by PostScript name; these are both.
const FONT_FAMILIES = {
  regular: 'PlusJakartaSans-Regular',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

const FONT_WEIGHTS = {
  regular: '400',
  semibold: '600',
  bold: '700',
};

// Plus Jakarta Sans has no Arabic or Chinese glyphs.
const SYSTEM_FONT_LANGUAGES = ['ar', 'zh'];

export function getFontStyle(weight, language) {
  return SYSTEM_FONT_LANGUAGES.includes(language)
    ? {fontFamily: 'System', fontWeight: FONT_WEIGHTS[weight]}
    : {fontFamily: FONT_FAMILIES[weight], fontWeight: undefined};
}
