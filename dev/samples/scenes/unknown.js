import {createSample} from '../createSample';
import {drawTable} from '../drawing/surfaces';
import wordingByLanguage from '../wording/unknown.json';

function buildDrawing() {
  return {
    artwork: `
      ${drawTable()}
      <radialGradient id="saucer" cx=".42" cy=".4" r=".62"><stop offset=".6" stop-color="#2b6597"/><stop offset="1" stop-color="#5b98c6"/></radialGradient>
      <radialGradient id="coffee"><stop offset=".5" stop-color="#c58a4c"/><stop offset=".88" stop-color="#96551f"/><stop offset="1" stop-color="#5c2f10"/></radialGradient>
      <linearGradient id="steel" x2="0" y2="1"><stop stop-color="#f6f8fa"/><stop offset="1" stop-color="#8d979f"/></linearGradient>
      <circle cx="772" cy="950" r="470" fill="#3a2410" opacity=".45" filter="url(#shadow)"/>
      <circle cx="750" cy="920" r="470" fill="url(#saucer)" stroke="#a9cde8" stroke-width="8"/>
      <circle cx="780" cy="960" r="330" fill="#0b2238" opacity=".55" filter="url(#shadow)"/>
      <rect x="1030" y="872" width="170" height="96" rx="44" fill="#efebe3" transform="rotate(24 750 920)"/>
      <circle cx="750" cy="920" r="325" fill="#fbf9f4"/>
      <circle cx="750" cy="920" r="286" fill="url(#coffee)" stroke="#e6dfd2" stroke-width="14"/>
      <path d="M750 1110c-290-170-190-410 0-300 190-110 290 130 0 300z" fill="#fcf3e2" stroke="#e3bd8a" stroke-width="16" stroke-linejoin="round"/>
      <path d="M750 1040c-170-105-115-240 0-172 115-68 170 67 0 172z" fill="none" stroke="#e3bd8a" stroke-width="9"/>
      <g transform="rotate(-12 750 1560)">
        <path d="M400 1580h720" stroke="#3a2410" stroke-width="44" opacity=".2" stroke-linecap="round"/>
        <path d="M540 1550l560-18a28 28 0 0 1 0 56l-560-18z" fill="url(#steel)"/>
        <ellipse cx="460" cy="1560" rx="108" ry="68" fill="url(#steel)" stroke="#e6eaed" stroke-width="6"/>
      </g>`,
  };
}

export const unknown = createSample({
  id: 'unknown',
  label: 'Everyday object',
  wordingByLanguage,
  buildDrawing,
  buildDetails: ({explanation}) => ({
    category: 'unknown',
    isUnreadable: false,
    explanation,
  }),
});
