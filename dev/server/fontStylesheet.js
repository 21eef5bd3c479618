import fs from 'node:fs';
import path from 'node:path';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

const FONT_PATHS = [
  ...fs
    .readdirSync(FONT_DIRECTORY)
    .map(fileName => path.join(FONT_DIRECTORY, fileName)),
  require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
];

const SAMPLE_FONTS = [
  {family: 'Inter', weight: '400', fileName: 'Inter-Regular.ttf'},
  {family: 'Inter', weight: '600 900', fileName: 'Inter-SemiBold.ttf'},
  {family: 'Montserrat', weight: '100 900', fileName: 'Montserrat-Bold.ttf'},
  {family: 'Oswald', weight: '100 900', fileName: 'Oswald-Medium.ttf'},
];

function buildFontFace({family, weight = '400', fontPath}) {
  const data = fs.readFileSync(fontPath, 'base64');
  return `@font-face {font-family: '${family}'; font-weight: ${weight}; src: url(data:font/ttf;base64,${data});}`;
}

/** Declares each font under its file name, as the phone does. */
export function buildAppFontStylesheet() {
  return FONT_PATHS.map(fontPath =>
    buildFontFace({family: path.parse(fontPath).name, fontPath}),
  ).join('\n');
}

/** An SVG that is used as an image cannot load external fonts. */
export function embedSampleFonts(svg) {
  const fontFaces = SAMPLE_FONTS.map(font =>
    buildFontFace({
      ...font,
      fontPath: path.join(FONT_DIRECTORY, font.fileName),
    }),
  );
  return svg.replace('</svg>', `<style>${fontFaces.join('')}</style></svg>`);
}
