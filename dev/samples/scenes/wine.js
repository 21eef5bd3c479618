import {createSample} from '../createSample';
import {repeatShape} from '../drawing/render';
import {drawTable, MAPLE} from '../drawing/surfaces';
import wordingByLanguage from '../wording/wine.json';

const PRODUCER = 'Weingut Falkenlay';
const GRAPE = 'Riesling';
const VINTAGE = 2022;
const BOTTLE_OUTLINE =
  'M672 190h156v290c0 190 182 250 182 450v820q0 60-60 60H550q-60 0-60-60V930c0-200 182-260 182-450z';

function drawVineRow(index) {
  return `<path d="M${600 + index * 38} 1200q20-50 ${70 - index * 14}-78"/>`;
}

function buildDrawing() {
  const style = {x: 750, anchor: 'middle', color: '#22301f'};
  return {
    artwork: `
      ${drawTable(MAPLE)}
      <linearGradient id="glass">
        <stop stop-color="#16301a"/><stop offset=".28" stop-color="#55803a"/><stop offset=".6" stop-color="#2f5526"/><stop offset="1" stop-color="#122615"/>
      </linearGradient>
      <linearGradient id="label">
        <stop stop-color="#e2dac4"/><stop offset=".3" stop-color="#fffcf2"/><stop offset=".75" stop-color="#f8f2e1"/><stop offset="1" stop-color="#d9d0b8"/>
      </linearGradient>
      <linearGradient id="capsule">
        <stop stop-color="#8a6a24"/><stop offset=".3" stop-color="#ecd28a"/><stop offset="1" stop-color="#7a5c1c"/>
      </linearGradient>
      <path d="${BOTTLE_OUTLINE}" transform="translate(44 26)" fill="#2a1a0a" opacity=".26" filter="url(#shadow)"/>
      <path d="${BOTTLE_OUTLINE}" fill="url(#glass)"/>
      <path d="M700 540c-24 150-140 220-146 400" fill="none" stroke="#fff" stroke-width="18" stroke-linecap="round" opacity=".25"/>
      <rect x="666" y="180" width="168" height="270" rx="12" fill="url(#capsule)"/>
      <path d="M666 240h168m-168 180h168" stroke="#6b5018" stroke-width="4" opacity=".6"/>
      <rect x="490" y="990" width="520" height="690" fill="url(#label)"/>
      <path d="M490 1012h520M490 1658h520" stroke="#c9a850" stroke-width="6"/>
      <circle cx="750" cy="1090" r="44" fill="#efd88f"/>
      <g fill="none" stroke="#b5c48f" stroke-width="9" stroke-linecap="round">${repeatShape(9, drawVineRow)}</g>`,
    textRuns: [
      {...style, text: PRODUCER, y: 1280, size: 40, font: 'bold'},
      {...style, text: GRAPE, y: 1384, size: 76, font: 'heading'},
      {...style, text: `${VINTAGE} trocken`, y: 1468, size: 46},
      {...style, text: 'MOSEL', y: 1548, size: 46, font: 'condensed'},
      {...style, text: '750 ml, 12 % vol', y: 1614},
    ],
  };
}

export const wine = createSample({
  id: 'wine',
  label: 'Wine bottle',
  wordingByLanguage,
  buildDrawing,
  buildDetails: wording => ({
    category: 'wine',
    name: `${PRODUCER} ${GRAPE}`,
    origin: wording.origin,
    grapes: [GRAPE],
    isGrapeInferred: false,
    vintage: VINTAGE,
    flavorProfile: wording.flavorProfile,
    pairings: wording.pairings,
  }),
});
