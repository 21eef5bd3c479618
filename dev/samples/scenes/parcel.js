import {createSample} from '../createSample';
import {repeatShape} from '../drawing/render';
import {drawSheet, drawTable, MAPLE} from '../drawing/surfaces';
import wordingByLanguage from '../wording/parcel.json';

const TRACKING_NUMBER = '1Z 999 AA1 01 2345 6784';

/** Decorative: the bars encode nothing. */
function drawBar(index) {
  const width = [4, 11, 7, 4, 14, 7, 4][(index * index + (index % 5)) % 7];
  return `<rect x="${362 + index * 18}" y="1300" width="${width}" height="190"/>`;
}

function buildDrawing() {
  const x = 350;
  return {
    rotation: 0.8,
    artwork: `
      ${drawTable(MAPLE)}
      ${drawSheet({x: 190, y: 260, width: 1120, height: 1480, color: '#cfa56c'})}
      <rect x="202" y="272" width="1096" height="1456" fill="#dcb57f"/>
      <path d="M750 260V1740" stroke="#a9763f" stroke-width="6"/>
      <rect x="650" y="260" width="200" height="1480" fill="#ebcd9c" opacity=".8"/>
      <rect x="300" y="420" width="900" height="1140" rx="18" fill="#fff"/>
      <path d="M330 640H1170M330 930H1170M330 1250H1170" stroke="#d5d8dc" stroke-width="5"/>
      <g fill="#1b2028">${repeatShape(44, drawBar)}</g>`,
    textRuns: [
      {text: 'Teeladen Morgentau', x, y: 500, size: 32, font: 'bold'},
      {text: '2 kg', x: 1150, y: 500, size: 40, font: 'bold', anchor: 'end'},
      {text: 'Musterkai 8', x, y: 548, size: 32},
      {text: '20457 Hamburg', x, y: 596, size: 32},
      {text: 'SHIP TO:', x, y: 706, font: 'bold'},
      {text: 'Samira Beispiel', x, y: 766, size: 44},
      {text: 'Lindenweg 12', x, y: 824, size: 44},
      {text: '50667 Köln', x, y: 886, size: 52, font: 'bold'},
      {text: 'UPS STANDARD', x, y: 1040, size: 76, font: 'heading'},
      {text: 'TRACKING NUMBER', x, y: 1122, size: 30},
      {text: TRACKING_NUMBER, x, y: 1196, size: 58, font: 'bold'},
    ],
  };
}

export const parcel = createSample({
  id: 'parcel',
  label: 'Parcel label',
  wordingByLanguage,
  buildDrawing,
  buildDetails: () => ({
    category: 'parcel',
    carrier: 'ups',
    trackingNumber: TRACKING_NUMBER.replaceAll(' ', ''),
  }),
});
