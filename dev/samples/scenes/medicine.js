import {createSample} from '../createSample';
import {repeatShape} from '../drawing/render';
import {drawSheet, drawTable, MAPLE} from '../drawing/surfaces';
import wordingByLanguage from '../wording/medicine.json';

const PRODUCT_NAME = 'Ibuprofen';
const STRENGTH = '400 mg';
const DOSING_LINES = [
  'Erwachsene: bei Bedarf 1 Tablette,',
  'höchstens 3 Tabletten am Tag.',
];
const BRAND_COLOR = '#0b5f66';

function drawTablet(index) {
  const x = 410 + (index % 5) * 170;
  const y = 1385 + Math.floor(index / 5) * 170;
  return `
    <circle cx="${x + 4}" cy="${y + 6}" r="64" fill="#8f99a3"/>
    <circle cx="${x}" cy="${y}" r="62" fill="#e3e8ec"/>
    <circle cx="${x}" cy="${y}" r="48" fill="#fff"/>
    <path d="M${x - 34} ${y}h68" stroke="#dde2e6" stroke-width="5" transform="rotate(${index * 47} ${x} ${y})"/>`;
}

function buildDrawing() {
  const x = 290;
  const headingStyle = {x, font: 'heading', color: BRAND_COLOR};
  return {
    rotation: -0.8,
    artwork: `
      ${drawTable(MAPLE)}
      <linearGradient id="foil" x2="1" y2="1">
        <stop stop-color="#e9edf0"/><stop offset=".5" stop-color="#b9c2ca"/><stop offset="1" stop-color="#dfe4e8"/>
      </linearGradient>
      ${drawSheet({x: 210, y: 400, width: 1080, height: 780, color: '#fff'})}
      <path d="M210 404l44-74h992l44 74z" fill="#dcebec"/>
      <path d="M1290 400v420a300 300 0 0 1-230-420z" fill="#c9ece8"/>
      <path d="M1290 400v300a200 200 0 0 1-130-300z" fill="#8fd6cf"/>
      <rect x="210" y="1130" width="1080" height="50" fill="${BRAND_COLOR}"/>
      <g transform="rotate(5 750 1470)">
        ${drawSheet({x: 300, y: 1280, width: 900, height: 380, color: 'url(#foil)'})}
        ${repeatShape(10, drawTablet)}
      </g>`,
    textRuns: [
      {...headingStyle, text: 'Musterpharm', y: 490, size: 36},
      {...headingStyle, text: PRODUCT_NAME, y: 620, size: 92},
      {...headingStyle, text: STRENGTH, y: 730, size: 72},
      {
        text: 'Bei leichten bis mäßig starken',
        x,
        y: 816,
        size: 38,
        font: 'bold',
      },
      {text: 'Schmerzen und Fieber', x, y: 866, size: 38, font: 'bold'},
      ...DOSING_LINES.map((text, index) => ({
        text,
        x,
        y: 946 + index * 48,
        size: 36,
      })),
      {text: '20 Filmtabletten zum Einnehmen', x, y: 1076, size: 32},
    ],
  };
}

export const medicine = createSample({
  id: 'medicine',
  label: 'Medicine package',
  wordingByLanguage,
  buildDrawing,
  buildDetails: wording => ({
    category: 'medicine',
    productName: PRODUCT_NAME,
    country: 'DE',
    activeIngredients: [
      {
        name: wording.ingredientName,
        englishName: 'ibuprofen',
        strength: STRENGTH,
      },
    ],
    use: wording.use,
    sideEffects: wording.sideEffects,
    printedDosing: {
      quote: DOSING_LINES.join(' '),
      translation: wording.dosingTranslation,
    },
  }),
});
