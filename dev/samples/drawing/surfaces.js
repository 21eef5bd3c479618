import {repeatShape} from './render';

const OAK = {centerColor: '#d9b98f', edgeColor: '#b78d5f'};
// For small subjects: tesseract.js drops text from an image that is mostly dark.
export const MAPLE = {centerColor: '#f4e8d5', edgeColor: '#e4d0b2'};

function drawGrainLine(index) {
  const x = index * 23 + ((index * 37) % 17) - 60;
  const bend = 34 * Math.sin(index / 5);
  return `<path d="M${x} -60q${bend} 520 0 1060t0 1060" stroke-width="${1 + ((index * 7) % 4)}"/>`;
}

/** Extends past the frame, so that a rotated drawing has no empty corners. */
export function drawTable({centerColor, edgeColor} = OAK) {
  return `
    <radialGradient id="wood" cx=".4" cy=".35" r=".85">
      <stop stop-color="${centerColor}"/><stop offset="1" stop-color="${edgeColor}"/>
    </radialGradient>
    <filter id="shadow" x="-30%" y="-100%" width="160%" height="300%">
      <feGaussianBlur stdDeviation="16"/>
    </filter>
    <rect x="-100" y="-100" width="1700" height="2200" fill="url(#wood)"/>
    <g fill="none" stroke="#7a5230" stroke-opacity=".09">${repeatShape(72, drawGrainLine)}</g>`;
}

/** Uses the `shadow` filter that `drawTable` defines. */
export function drawSheet({x, y, width, height, color = '#fdfcf9'}) {
  return `
    <rect x="${x + 8}" y="${y + 18}" width="${width}" height="${height}" fill="#3a2410" opacity=".4" filter="url(#shadow)"/>
    <rect x="${x}" y="${y}" width="${width}" height="${height}" rx="6" fill="${color}"/>`;
}
