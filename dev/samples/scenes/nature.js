import {createSample} from '../createSample';
import {repeatShape} from '../drawing/render';
import wordingByLanguage from '../wording/nature.json';

const SPOT_COUNT = 34;
// Spreads points evenly over a disc.
const GOLDEN_ANGLE_RADIANS = 2.39996;

function drawTree(index) {
  return `
    <rect x="${index * 230 - 40 + ((index * 71) % 90)}" y="-100" width="${60 + ((index * 37) % 70)}" height="1600" fill="${index % 3 === 1 ? '#d9dcc4' : '#2e3a22'}" opacity=".7"/>
    <circle cx="${(index * 431) % 1500}" cy="${120 + ((index * 277) % 700)}" r="70" fill="#f6f7c4" opacity=".6"/>`;
}

function drawSpot(index) {
  const distance = Math.sqrt((index + 0.5) / SPOT_COUNT);
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const vertical = distance * Math.sin(angle);
  const x = distance * Math.cos(angle) * (350 + 90 * vertical);
  const radius = 15 + ((index * 7) % 15);
  return `<ellipse cx="${x}" cy="${-745 + vertical * 160}" rx="${radius}" ry="${radius * 0.68}"/>`;
}

function drawMushroom(transform) {
  return `<g transform="${transform}">
    <ellipse cy="10" rx="260" ry="44" fill="#16200e" opacity=".5"/>
    <ellipse cy="-575" rx="420" ry="85" fill="#dccdaa"/>
    <ellipse cy="-570" rx="300" ry="44" fill="none" stroke="#bba981" stroke-width="64" stroke-dasharray="4 14"/>
    <path d="M-70-580c10 200-10 380-44 490-24 120 252 120 228 0-34-110-54-290-44-490z" fill="url(#stem)"/>
    <path d="M-70-420H70l36 100q-50 36-106 18-56 18-106-18z" fill="#fbf5e4" stroke="#d9cba8" stroke-width="4"/>
    <path d="M-440-600c20-230 230-345 440-345s420 115 440 345c0 85-880 85-880 0z" fill="url(#cap)"/>
    <g fill="#fff6e0">${repeatShape(SPOT_COUNT, drawSpot)}</g>
  </g>`;
}

function drawGrassBlade(index) {
  const color = ['#5f8a32', '#86ad45', '#3f6626'][index % 3];
  const lean = ((index * 29) % 90) - 45;
  return `<path d="M${(index * 137) % 1500} ${1590 + ((index * index * 13) % 460)}q4-70 ${lean}-${90 + (index % 50)}q${12 - lean} 60 ${18 - lean} ${90 + (index % 50)}z" fill="${color}"/>`;
}

function buildDrawing() {
  return {
    artwork: `
      <linearGradient id="forest" x2="0" y2="1"><stop stop-color="#a8c46c"/><stop offset=".75" stop-color="#3d5a2a"/></linearGradient>
      <radialGradient id="cap" cx=".38" cy=".2" r=".8"><stop stop-color="#f8672f"/><stop offset=".55" stop-color="#d8261a"/><stop offset="1" stop-color="#94130f"/></radialGradient>
      <linearGradient id="stem"><stop stop-color="#fffaf0"/><stop offset="1" stop-color="#cdbf9c"/></linearGradient>
      <filter id="defocus"><feGaussianBlur stdDeviation="24"/></filter>
      <rect width="1500" height="2000" fill="url(#forest)"/>
      <g filter="url(#defocus)">
        ${repeatShape(7, drawTree)}
        <path d="M-100 1400q850-160 1700 0v700H-100z" fill="#2f451e"/>
      </g>
      ${drawMushroom('translate(730 1520) rotate(2)')}
      ${drawMushroom('translate(1080 1610) rotate(9) scale(.38)')}
      ${repeatShape(420, drawGrassBlade)}`,
  };
}

export const nature = createSample({
  id: 'nature',
  label: 'Mushroom',
  wordingByLanguage,
  buildDrawing,
  buildDetails: wording => ({
    category: 'nature',
    organismType: 'fungus',
    name: wording.title,
    scientificName: 'Amanita muscaria',
    facts: wording.facts,
  }),
});
