export const FONT_FAMILIES = {
  regular: 'Mukta_400Regular',
  semiBold: 'Mukta_600SemiBold',
  bold: 'Mukta_700Bold',
};

export const MAX_FONT_SCALE = 1.5;

// A line height under 1.5 em clips Devanagari vowel signs. `display` is only for digits.
export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 46 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 30 },
  subheading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 27 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 20 },
};

export type TextVariant = keyof typeof TEXT_STYLES;
