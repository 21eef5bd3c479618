import {SPACING} from '../../../styles/theme';
import {getTextStyle} from '../../../styles/typography';

/** The window width that a card's margins, borders and padding take from its text. */
export const CARD_INSET_WIDTH = 2 * (SPACING.lg + 1 + SPACING.lg);

// Mean glyph widths in em, rounded up.
const GLYPH_WIDTH_BY_FONT = {'Oswald-Medium': 0.53, 'Montserrat-Bold': 0.7};
const DEFAULT_GLYPH_WIDTH = 0.64;
const NARROW_GLYPH_WIDTH = 0.3;
const NARROW_CHARACTER = /[\s.,:ijlI]/;

// Chinese text can break at every character.
const BREAK_OPPORTUNITY = /[ \n\u3000-\u9fff]/;

/** Estimates the width of `text` on one line at a font scale of 1. React Native cannot measure it before layout. */
export function estimateTextWidth(text, {variant, language}) {
  const {fontFamily, fontSize} = getTextStyle(variant, language);
  const glyphWidth = GLYPH_WIDTH_BY_FONT[fontFamily] ?? DEFAULT_GLYPH_WIDTH;
  return [...text]
    .map(character =>
      NARROW_CHARACTER.test(character) ? NARROW_GLYPH_WIDTH : glyphWidth,
    )
    .reduce((totalWidth, width) => totalWidth + width * fontSize, 0);
}

export function estimateLongestWordWidth(text, fontProps) {
  return Math.max(
    ...text
      .split(BREAK_OPPORTUNITY)
      .map(word => estimateTextWidth(word, fontProps)),
  );
}
