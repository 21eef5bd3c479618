import {getTextDirection} from '../../domain/languages';
import {LIGHT_THEME} from '../../styles/theme';
import {getTextStyle} from '../../styles/typography';
import {buildFontDeclarations} from './fonts';

const {colors, categoryColors} = LIGHT_THEME;

function buildNoticeRules(tone) {
  return `.notice.${tone} {background: ${colors[`${tone}Tint`]}; border-color: ${colors[tone]};}
    .notice.${tone} .title {color: ${colors[tone]};}`;
}

/** Paper is always light, whatever the app's color scheme. */
export function buildStylesheet({category, language}) {
  const {color, tint} = categoryColors[category];
  const endSide = getTextDirection(language) === 'rtl' ? 'left' : 'right';

  function buildFont(variant, sizeInPoints) {
    const {fontSize, lineHeight} = getTextStyle(variant, language);
    return `${buildFontDeclarations(variant, language)}
      font-size: ${sizeInPoints}pt; line-height: ${(lineHeight / fontSize).toFixed(2)};`;
  }

  return `
    * {box-sizing: border-box; margin: 0; padding: 0;}
    html {-webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;}
    body {${buildFont('body', 10.5)} padding: 0 1pt; color: ${colors.text}; overflow-wrap: break-word;}
    p {min-width: 0; white-space: pre-line;}
    header, li, a, blockquote, .field, .notice, .unbreakable {page-break-inside: avoid;}

    header {position: relative; overflow: hidden; padding: 16pt 22pt; border-radius: 12pt 12pt 0 0;
      color: ${colors.onGradient};
      background: linear-gradient(135deg, ${colors.gradientStart}, ${colors.gradientEnd});}
    .circles {position: absolute; top: -150pt; ${endSide}: -130pt; width: 340pt; height: 340pt;}
    .masthead {position: relative; display: flex; align-items: center; gap: 7pt; margin-bottom: 13pt;}
    .logo {width: 24pt; height: 24pt;}
    .brand {${buildFont('title', 14)} flex: 1;}
    .badge {${buildFont('bodyStrong', 9)} padding: 3pt 10pt; border-radius: 12pt; color: ${color}; background: ${tint};}
    h1 {${buildFont('title', 20)} position: relative;}
    .sender {position: relative; margin-top: 3pt; color: ${colors.onGradientMuted};}
    aside {display: flex; flex-wrap: wrap; justify-content: space-between; gap: 2pt 12pt;
      padding: 6pt 22pt; border-radius: 0 0 12pt 12pt; background: ${colors.primaryTint};}
    .disclaimer {${buildFont('bodyStrong', 9)} color: ${colors.primary};}

    section {margin-top: 13pt;}
    section > * + * {margin-top: 6pt;}
    h2 {${buildFont('title', 12)} color: ${color}; page-break-after: avoid;}
    .summary {${buildFont('summary', 12.5)}}
    .caption {font-size: 9pt; color: ${colors.muted};}
    .title {${buildFont('bodyStrong', 10.5)}}

    li {display: flex; align-items: flex-start; gap: 8pt; margin-top: 4pt;}
    .number {${buildFont('bodyStrong', 9)} flex: none; width: 16pt; line-height: 16pt; border-radius: 8pt;
      text-align: center; color: ${color}; background: ${tint};}
    .bullet {flex: none; margin: 6pt; border: 2.25pt solid ${color}; border-radius: 50%;}

    .field {display: flex; align-items: baseline; gap: 12pt; padding: 6pt 12pt;
      border: 0.75pt solid ${colors.border}; border-radius: 8pt;}
    .field + .field {margin-top: 4pt;}
    .label {flex: none; width: 34%; color: ${colors.muted};}
    .content {flex: 1; min-width: 0;}
    .value {${buildFont('bodyStrong', 11)}}
    .caution {${buildFont('bodyStrong', 9)} width: fit-content; margin: 3pt 0; padding: 2pt 7pt; border-radius: 5pt;
      color: ${colors.warning}; background: ${colors.warningTint};}
    .field .quoted {width: fit-content;}
    .identifier .value {font-size: 12.5pt; word-spacing: 0.2em;}
    .figure {padding: 9pt 12pt; background: ${colors.background};}
    .figure .value {${buildFont('figure', 20)}}
    .figure .caption {font-size: 10.5pt;}
    .figure .label, .definition .label {${buildFont('bodyStrong', 10.5)} color: ${colors.text};}
    .definition .value {${buildFont('body', 10.5)}}

    .notice {padding: 8pt 12pt; border: 0.75pt solid; border-radius: 8pt;}
    .notice p + p {margin-top: 3pt;}
    ${['primary', 'warning', 'danger'].map(buildNoticeRules).join('\n')}

    blockquote {padding: 9pt 12pt; border: 0.75pt solid ${colors.border}; border-radius: 8pt;
      background: ${colors.background};}
    blockquote .title {margin-bottom: 3pt; font-size: 9pt; color: ${colors.muted};}
    a {display: block; color: ${colors.primary}; text-decoration: none;}
    a .title {text-decoration: underline;}
  `;
}
