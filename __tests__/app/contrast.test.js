import {DARK_THEME, LIGHT_THEME} from '../../includes/styles/theme';

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hexDigits => {
    const value = parseInt(hexDigits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme has a contrast ratio of at least 4.5', (_name, theme) => {
  it.each([
    ...['text', 'muted', 'primary', 'success', 'warning', 'danger'].flatMap(
      color => [
        [color, 'background'],
        [color, 'surface'],
      ],
    ),
    ...['primary', 'success', 'warning', 'danger'].map(color => [
      color,
      `${color}Tint`,
    ]),
    ['muted', 'primaryTint'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'danger'],
    ['onGradientMuted', 'gradientStart'],
  ])('for %s on %s', (foreground, background) => {
    expect(
      getContrastRatio(theme.colors[foreground], theme.colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(theme.categoryColors))(
    'for the category %s',
    (_category, {color, tint}) => {
      expect(getContrastRatio(color, tint)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
