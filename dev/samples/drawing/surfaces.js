import {repeatShape} from './render';

function drawGrainLine(index) {
  const x = index * 23 + ((index * 37) % 17) - 60;
  const bend = 34 * Math.sin(index / 5);
  return `<path d="M${x} -60q${bend} 520 0 1060t0 1060" stroke-width="${1 + ((index * 7) % 4)}"/>`;
}

/** Extends past the frame, so that a rotated drawing has no empty corners. */
export function drawTable() {
  return `
    <radialGradient id="wood" cx=".4" cy=".35" r=".85">
      <stop stop-color="#d9b98f"/><stop offset="1" stop-color="#b78d5f"/>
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
