// A drawing is `{artwork, textRuns, rotation}`: SVG markup without text, the
// text printed on it in reading order, and the camera's tilt in degrees.
const WIDTH = 1500;
const HEIGHT = 2000;

// The weights that assets/fonts provides.
const FONTS = {
  body: {family: 'Inter', weight: 400},
  bold: {family: 'Inter', weight: 600},
  heading: {family: 'Montserrat', weight: 700},
  condensed: {family: 'Oswald', weight: 500},
};

function escapeXml(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function renderTextRun({
  text,
  x,
  y,
  size = 30,
  font = 'body',
  color = '#1b2028',
  anchor = 'start',
}) {
  const {family, weight} = FONTS[font];
  return `<text x="${x}" y="${y}" font-family="${family}, sans-serif" font-weight="${weight}" font-size="${size}" fill="${color}" text-anchor="${anchor}">${escapeXml(text)}</text>`;
}

export function renderSvg({artwork, textRuns = [], rotation = 0}) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
  <g transform="rotate(${rotation} ${WIDTH / 2} ${HEIGHT / 2})">
    ${artwork}
    ${textRuns.map(renderTextRun).join('\n')}
  </g>
</svg>`;
}

/** Runs that share a baseline form one line, as they do in text recognition. */
export function renderText({textRuns = []}) {
  const baselines = Array.from(new Set(textRuns.map(run => run.y)));
  return baselines
    .map(y =>
      textRuns
        .filter(run => run.y === y)
        .map(run => run.text)
        .join(' '),
    )
    .join('\n');
}

export function repeatShape(count, drawShape) {
  return Array.from({length: count}, (_, index) => drawShape(index)).join('');
}
