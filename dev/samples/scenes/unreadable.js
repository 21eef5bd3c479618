import {createSample} from '../createSample';
import {repeatShape} from '../drawing/render';
import {drawSheet, drawTable} from '../drawing/surfaces';
import wordingByLanguage from '../wording/unreadable.json';

function drawTextLine(index) {
  const y = 800 + index * 52 + Math.floor(index / 4) * 44;
  return `<path d="M310 ${y}h${860 - ((index * 97) % 260)}" stroke-dasharray="${70 + ((index * 31) % 80)} 24 56 24"/>`;
}

function buildDrawing() {
  return {
    artwork: `
      ${drawTable()}
      <filter id="motionBlur"><feGaussianBlur stdDeviation="24 13"/></filter>
      <g filter="url(#motionBlur)" transform="rotate(6 750 1000)">
        ${drawSheet({x: 220, y: 250, width: 1060, height: 1500})}
        <rect x="760" y="350" width="420" height="60" fill="#35597a"/>
        <g stroke="#4b525c" stroke-width="16">
          <path d="M310 520h260m-260 48h220m-220 48h300"/>
          ${repeatShape(14, drawTextLine)}
        </g>
      </g>`,
  };
}

export const unreadable = createSample({
  id: 'unreadable',
  label: 'Blurred photo',
  confidence: 'uncertain',
  wordingByLanguage,
  buildDrawing,
  buildDetails: ({explanation}) => ({
    category: 'unknown',
    isUnreadable: true,
    explanation,
  }),
});
