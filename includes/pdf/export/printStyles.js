// What a `pdfPrinter` adds to the HTML of `buildExportPage`.

/** A4, in points. */
export const PAGE_LAYOUT = {width: 595, height: 842, margin: 40};

export const PAGE_MARGIN_RULE = `@page {margin: ${PAGE_LAYOUT.margin}pt;}`;

export function insertStylesheet(html, stylesheet) {
  return html.replace('</head>', `<style>${stylesheet}</style></head>`);
}

/** `readFont(fileName)` resolves a file of assets/fonts as base64. */
export async function embedFonts({html, fontNames}, readFont) {
  const fontFaces = await Promise.all(
    fontNames.map(async fontName => {
      const base64 = await readFont(`${fontName}.ttf`);
      return `@font-face {font-family: '${fontName}'; src: url(data:font/ttf;base64,${base64});}`;
    }),
  );
  return insertStylesheet(html, fontFaces.join('\n'));
}
