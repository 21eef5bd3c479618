import {drawSheet, drawTable} from './surfaces';

const SHEET = {x: 200, y: 222, width: 1100, height: 1556};
const LEFT = 290;
const RIGHT = 1210;
// Narrower than the body text: tesseract.js drops an isolated column of amounts.
const TABLE_RIGHT = 950;
const LINE_HEIGHT = 44;
const ROW_HEIGHT = 52;
const BODY_TOP = 830;
const MUTED_COLOR = '#454d59';
const RECIPIENT_LINES = [
  'Samira Beispiel',
  'Lindenweg 12',
  '12345 Musterstadt',
];

function layoutLines(lines, top, style) {
  return lines.map((text, index) => ({
    text,
    x: LEFT,
    y: top + index * LINE_HEIGHT,
    ...style,
  }));
}

/** The last row is the total, in bold. */
function layoutRows(rows, top) {
  return rows.flatMap(([label, value], index) => {
    const y = top + index * ROW_HEIGHT;
    const font = index === rows.length - 1 ? 'bold' : 'body';
    return [
      {text: label, x: LEFT + 20, y, font},
      {text: value, x: TABLE_RIGHT - 20, y, font, anchor: 'end'},
    ];
  });
}

function layoutHeader({sender, senderAddress, color, fields, subject}) {
  const x = LEFT + 100;
  return [
    {text: sender, x, y: 352, size: 44, font: 'heading', color},
    {text: senderAddress, x, y: 394, size: 25, color: MUTED_COLOR},
    ...layoutLines(RECIPIENT_LINES, 520),
    ...layoutLines(fields, 520, {x: RIGHT, anchor: 'end'}),
    {text: subject, x: LEFT, y: 746, size: 42, font: 'bold'},
  ];
}

/** Lines are not wrapped: one holds about 62 characters. */
export function drawLetter(letter) {
  const {color, openingLines, rows, closingLines, footerLines} = letter;
  const bodyLines = ['Sehr geehrte Frau Beispiel,', ...openingLines];
  const rowsTop = BODY_TOP + bodyLines.length * LINE_HEIGHT + 36;
  const totalBaseline = rowsTop + (rows.length - 1) * ROW_HEIGHT;
  const closingTop = totalBaseline + 84;
  const signatureTop = closingTop + closingLines.length * LINE_HEIGHT + 28;
  return {
    rotation: -0.8,
    artwork: `
      ${drawTable()}
      ${drawSheet(SHEET)}
      <circle cx="${LEFT + 38}" cy="358" r="38" fill="${color}" opacity=".12"/>
      <path d="M${LEFT + 38} 320a38 38 0 0 1 0 76z" fill="${color}" opacity=".12"/>
      <rect x="${SHEET.x}" y="${SHEET.y}" width="${SHEET.width}" height="20" fill="${color}"/>
      <rect x="${LEFT}" y="${totalBaseline - 37}" width="${TABLE_RIGHT - LEFT}" height="54" rx="6" fill="${color}" opacity=".09"/>
      <path d="M${LEFT} 1622H${RIGHT}" stroke="${color}" stroke-width="2" opacity=".3"/>`,
    textRuns: [
      ...layoutHeader(letter),
      ...layoutLines(bodyLines, BODY_TOP),
      ...layoutRows(rows, rowsTop),
      ...layoutLines(closingLines, closingTop),
      ...layoutLines(['Mit freundlichen Grüßen', letter.sender], signatureTop),
      ...layoutLines(footerLines, 1674),
    ],
  };
}
