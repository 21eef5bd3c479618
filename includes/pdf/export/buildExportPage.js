import {getTextDirection} from '../../domain/languages';
import {CIRCLES_SVG, LOGO_SVG} from './artwork';
import {listFontNames} from './fonts';
import {
  escapeHtml,
  renderLanguageAttribute,
  renderParagraph,
  renderText,
} from './htmlText';
import {renderBlock} from './renderBlock';
import {buildStylesheet} from './stylesheet';

// The printing WebView has scripts and file access enabled.
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

function renderHeader({title, categoryLabel, senderLine}, direction) {
  return `<header>
    ${CIRCLES_SVG}
    <div class="masthead">
      ${LOGO_SVG}
      <p class="brand">Klarvo</p>
      ${renderParagraph('badge', categoryLabel, direction)}
    </div>
    <h1>${renderText(title, direction)}</h1>
    ${renderParagraph('sender', senderLine, direction)}
  </header>`;
}

function renderSection({title, blocks}, direction) {
  // A page break must not separate an IBAN from its reference, or a reply from its cautions.
  const isUnbreakable = blocks.some(
    ({type, variant}) => type === 'quote' || variant === 'identifier',
  );
  return `<section class="${isUnbreakable ? 'unbreakable' : ''}">
    ${title ? `<h2>${renderText(title, direction)}</h2>` : ''}
    ${blocks.map(block => renderBlock(block, direction)).join('\n')}
  </section>`;
}

/** Turns the result of `buildResultText` into the `{html, fontNames}` that `pdfPrinter` takes. */
export function buildExportPage(resultText) {
  const {language, title, sections, disclaimer, attribution} = resultText;
  const direction = getTextDirection(language);
  const html = `<!doctype html>
    <html ${renderLanguageAttribute(language)} dir="${direction}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
        <title>${escapeHtml(title)}</title>
        <style>${buildStylesheet(resultText)}</style>
      </head>
      <body>
        ${renderHeader(resultText, direction)}
        <aside>
          ${renderParagraph('disclaimer', disclaimer, direction)}
          ${renderParagraph('caption', attribution, direction)}
        </aside>
        ${sections.map(section => renderSection(section, direction)).join('\n')}
      </body>
    </html>`;
  return {html, fontNames: listFontNames(resultText)};
}
