import {createSample} from '../createSample';
import {repeatShape} from '../drawing/render';
import wordingByLanguage from '../wording/landmark.json';

/** `x` is the window's center and `y` its sill. */
function drawWindow({x, y, width, height}) {
  const radius = width / 2;
  return `
    <path d="M${x - radius} ${y}v${width - height}q0 ${-width * 0.65} ${radius} ${-width}q${radius} ${width * 0.35} ${radius} ${width}V${y}z" fill="#26272f" stroke="#9b8d7a" stroke-width="6"/>
    <path d="M${x} ${y}v${width - height}" stroke="#9b8d7a" stroke-width="4"/>
    <circle cx="${x}" cy="${y - height + width * 0.75}" r="${width / 4}" fill="none" stroke="#9b8d7a" stroke-width="4"/>`;
}

function drawPinnacle(x, y) {
  return `<path d="M${x - 15} ${y + 250}V${y}l15-110 15 110v250z" fill="url(#stone)" stroke="#433d38" stroke-width="2"/>`;
}

function drawSpireRib(index) {
  const halfWidth = 13 + index * 7.2;
  return `<path d="M${-halfWidth} ${320 + index * 32}h${halfWidth * 2}" stroke="#433d38" stroke-width="9" stroke-dasharray="13 7"/>`;
}

function drawStory(index) {
  const top = 960 + index * 240;
  return `
    <rect x="-150" y="${top}" width="300" height="14" fill="#a39580"/>
    ${drawWindow({x: -54, y: top + 225, width: 66, height: 185})}
    ${drawWindow({x: 54, y: top + 225, width: 66, height: 185})}
    ${drawPinnacle(-132 - index * 10, top - 10)}
    ${drawPinnacle(132 + index * 10, top - 10)}`;
}

function drawTower(x) {
  return `<g transform="translate(${x})">
    <path d="M0 270L104 730V960h38v720h-284V960h38V730z" fill="url(#stone)"/>
    <path d="M0 225v70m-22-42h44M0 280L-38 730M0 280L38 730M-108 730h216" stroke="#433d38" stroke-width="8"/>
    ${repeatShape(13, drawSpireRib)}
    ${drawWindow({x: 0, y: 945, width: 76, height: 195})}
    ${drawPinnacle(-100, 740)}${drawPinnacle(100, 740)}
    ${repeatShape(3, drawStory)}
  </g>`;
}

function drawHouse(index) {
  const x = index * 150;
  const top = 1400 + ((index * 53) % 90);
  const color = ['#e6c9a8', '#d9a48f', '#c9d3cf'][index % 3];
  return `
    <path d="M${x} 1690V${top}l75-80 75 80V1690z" fill="${color}"/>
    <path d="M${x + 45} ${top + 20}V1660M${x + 105} ${top + 20}V1660" stroke="#6f7f8f" stroke-width="26" stroke-dasharray="38 28"/>`;
}

function buildDrawing() {
  return {
    artwork: `
      <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="#4f93d6"/><stop offset=".6" stop-color="#bfdcf2"/><stop offset=".85" stop-color="#fbe9cf"/>
      </linearGradient>
      <linearGradient id="stone"><stop stop-color="#8d806e"/><stop offset="1" stop-color="#514a44"/></linearGradient>
      <filter id="haze" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="22"/></filter>
      <rect width="1500" height="2000" fill="url(#sky)"/>
      <g fill="#fff" opacity=".8" filter="url(#haze)">
        <ellipse cx="230" cy="560" rx="250" ry="55"/><ellipse cx="300" cy="505" rx="120" ry="55"/>
        <ellipse cx="1270" cy="860" rx="260" ry="55"/><ellipse cx="1220" cy="810" rx="110" ry="50"/>
      </g>
      ${repeatShape(10, drawHouse)}
      <rect y="1680" width="1500" height="320" fill="#b9b0a3"/>
      <path d="M0 1730H1500M0 1810H1500M0 1920H1500" stroke="#a59c90" stroke-width="4"/>
      <path d="M350 1680h800l260 320H480z" fill="#433d38" opacity=".16"/>
      <path d="M640 1680V1080L750 880l110 200v600z" fill="#5d554c"/>
      ${drawWindow({x: 750, y: 1400, width: 120, height: 330})}
      ${drawWindow({x: 750, y: 1678, width: 110, height: 220})}
      ${drawTower(520)}${drawTower(980)}`,
  };
}

export const landmark = createSample({
  id: 'landmark',
  label: 'Landmark',
  wordingByLanguage,
  buildDrawing,
  buildDetails: wording => ({
    category: 'landmark',
    name: wording.title,
    location: wording.location,
    constructionPeriod: '1248–1880',
    history: wording.history,
    coordinates: {latitude: 50.9413, longitude: 6.9583},
  }),
});
