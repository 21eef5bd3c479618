import {LIGHT_THEME} from '../../styles/theme';

const {onGradient, onGradientAccent, illustrationAccent} = LIGHT_THEME.colors;

/** The mark of assets/icon.svg. */
export const LOGO_SVG = `<svg class="logo" viewBox="-350 -350 700 700">
  <path fill="none" stroke="${onGradientAccent}" stroke-width="52" stroke-linecap="round"
    d="M-300-160v-30a110 110 0 0 1 110-110h30M-300 160v30a110 110 0 0 0 110 110h30M300 160v30a110 110 0 0 1-110 110h-30"/>
  <path transform="scale(1.06)" fill="${onGradient}" fill-rule="evenodd"
    d="M-114-166H114a80 80 0 0 1 80 80V62a80 80 0 0 1-80 80H14l-78 70c-12 11-30 3-30-13v-57h-20a80 80 0 0 1-80-80V-86a80 80 0 0 1 80-80Z
       M-98-80a23 23 0 0 0 0 46H98a23 23 0 0 0 0-46ZM-98 10a23 23 0 0 0 0 46H22a23 23 0 0 0 0-46Z"/>
  <path fill="${illustrationAccent}" stroke="${illustrationAccent}" stroke-width="16" stroke-linejoin="round"
    d="M246-338c10 58 34 82 92 92-58 10-82 34-92 92-10-58-34-82-92-92 58-10 82-34 92-92Z"/>
</svg>`;

export const CIRCLES_SVG = `<svg class="circles" viewBox="-100 -100 200 200" fill="${onGradient}" fill-opacity="0.05">
  <circle r="45"/><circle r="72"/><circle r="100"/>
</svg>`;
