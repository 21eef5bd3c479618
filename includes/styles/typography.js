// Each weight is its own family: with `fontWeight`, Android falls back to the system font.
const DEFAULT_FONTS = {
  regular: {fontFamily: 'Inter-Regular'},
  semiBold: {fontFamily: 'Inter-SemiBold'},
  heading: {fontFamily: 'Montserrat-Bold'},
  figure: {fontFamily: 'Oswald-Medium'},
};

function buildFontSet(family) {
  return {
    regular: {fontFamily: `${family}-Regular`},
    semiBold: {fontFamily: `${family}-SemiBold`},
    heading: {fontFamily: `${family}-Bold`},
    figure: {fontFamily: `${family}-Bold`, fontSize: 22},
  };
}

const FONTS_BY_LANGUAGE = {
  ar: buildFontSet('Vazirmatn'),
  fa: buildFontSet('Vazirmatn'),
  hi: buildFontSet('NotoSansDevanagari'),
  zh: {
    regular: {fontWeight: '400'},
    semiBold: {fontWeight: '600'},
    heading: {fontWeight: '700'},
    figure: {fontWeight: '700', fontSize: 22},
  },
};

// Arabic and Devanagari glyphs are clipped in a shorter line.
const NON_LATIN_LINE_HEIGHT_RATIO = 1.6;

const VARIANTS = {
  figure: {font: 'figure', fontSize: 28, lineHeight: 38},
  title: {font: 'heading', fontSize: 23, lineHeight: 30},
  heading: {font: 'heading', fontSize: 19, lineHeight: 26},
  subheading: {font: 'heading', fontSize: 16, lineHeight: 22},
  summary: {font: 'regular', fontSize: 17, lineHeight: 26},
  summaryStrong: {font: 'semiBold', fontSize: 17, lineHeight: 26},
  body: {font: 'regular', fontSize: 16, lineHeight: 24},
  bodyStrong: {font: 'semiBold', fontSize: 16, lineHeight: 24},
  label: {font: 'semiBold', fontSize: 14, lineHeight: 20},
  detail: {font: 'regular', fontSize: 14, lineHeight: 20},
  caption: {font: 'regular', fontSize: 13, lineHeight: 18},
  captionStrong: {font: 'semiBold', fontSize: 13, lineHeight: 18},
  iconLabel: {font: 'semiBold', fontSize: 12, lineHeight: 16},
};

// As in both systems' own text styles, large type grows less than body text.
const MAX_FONT_SCALE_BY_VARIANT = {figure: 1.6, title: 1.5, heading: 1.7};
const MAX_FONT_SCALE = 2;

/** For text in bars, chips and overlays, which must leave room for the content. */
export const MAX_FIXED_FONT_SCALE = 1.5;

export function getMaxFontScale(variant) {
  return MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE;
}

export function getTextStyle(variant, language) {
  const {font, ...metrics} = VARIANTS[variant];
  const languageFonts = FONTS_BY_LANGUAGE[language];
  if (!languageFonts) {
    return {...metrics, ...DEFAULT_FONTS[font]};
  }
  const style = {...metrics, ...languageFonts[font]};
  return {
    ...style,
    lineHeight: Math.ceil(style.fontSize * NON_LATIN_LINE_HEIGHT_RATIO),
  };
}
