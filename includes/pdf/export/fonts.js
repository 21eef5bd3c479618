import {getTextStyle} from '../../styles/typography';

/** Returns the CSS declarations for the font that the app uses for `variant` in `language`. */
export function buildFontDeclarations(variant, language) {
  const {fontFamily, fontWeight = '400'} = getTextStyle(variant, language);
  const families = fontFamily ? `'${fontFamily}', sans-serif` : 'sans-serif';
  // Inter's alternates for `-` and `+` beside digits are lost from the text layer.
  const features = fontFamily?.startsWith('Inter') ? "'calt' 0" : 'normal';
  return `font-family: ${families}; font-weight: ${fontWeight}; font-feature-settings: ${features};`;
}

/** Lists the files of assets/fonts, without extension, that the page of a result uses. */
export function listFontNames({language, sections}) {
  const blocks = sections.flatMap(section => section.blocks);
  const variants = ['body', 'bodyStrong', 'title'];
  if (blocks.some(({variant}) => variant === 'figure')) {
    variants.push('figure');
  }
  const quotes = blocks
    .map(block => (block.type === 'quote' ? block : block.quote))
    .filter(Boolean);
  const fontNames = [
    ...variants.map(variant => getTextStyle(variant, language)),
    ...quotes.map(quote => getTextStyle('body', quote.language)),
  ].map(({fontFamily}) => fontFamily);
  // Chinese uses the system font, which has no `fontFamily`.
  return [...new Set(fontNames)].filter(Boolean);
}
