// Renders every launcher, notification and splash image from assets/icon.svg.
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');
const {ROOT_DIRECTORY} = require('./appEnvironment');
const {runScript} = require('./runScript');

const SOURCE_PATH = path.join(ROOT_DIRECTORY, 'assets/icon.svg');
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Klarvo/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// Side lengths of centered squares, in the units of the source.
const CANVAS_SIZE = 1536;
const VISIBLE_SIZE = 1024;
const MARK_SIZE = 704;

const STYLESHEETS = {
  all: '#mark { display: inline }',
  background: '#mark { display: none }',
  mark: '#background { display: none }',
  monochrome: `#background { display: none }
    #viewfinder, #sparkle { stroke: white }
    #sparkle { fill: white }`,
};

// `size` is in density-independent pixels.
const ANDROID_IMAGES = [
  {name: 'mipmap/ic_launcher_background', layer: 'background', size: 108},
  {name: 'mipmap/ic_launcher_foreground', layer: 'mark', size: 108},
  {name: 'mipmap/ic_launcher_monochrome', layer: 'monochrome', size: 108},
  {
    name: 'mipmap/ic_launcher',
    layer: 'all',
    size: 48,
    cropSize: VISIBLE_SIZE,
    isRound: true,
  },
  {
    name: 'drawable/ic_notification',
    layer: 'monochrome',
    size: 24,
    cropSize: MARK_SIZE,
  },
  {name: 'drawable/bootsplash_logo', layer: 'mark', size: 288},
];

function createCircleMask(size) {
  return Buffer.from(
    `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="48%"/></svg>`,
  );
}

function renderImage({layer, size, cropSize = CANVAS_SIZE, isRound = false}) {
  const offset = (CANVAS_SIZE - cropSize) / 2;
  const image = sharp(SOURCE_PATH, {svg: {stylesheet: STYLESHEETS[layer]}})
    .extract({left: offset, top: offset, width: cropSize, height: cropSize})
    .resize(size, size);
  return isRound
    ? image.composite([{input: createCircleMask(size), blend: 'dest-in'}])
    : image;
}

function writePng(image, relativePath) {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  fs.mkdirSync(path.dirname(outputPath), {recursive: true});
  return image.png({compressionLevel: 9}).toFile(outputPath);
}

async function writeAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const {name, size, ...options} of ANDROID_IMAGES) {
      const [resourceType, resourceName] = name.split('/');
      await writePng(
        renderImage({...options, size: size * scale}),
        `${ANDROID_DIRECTORY}/${resourceType}-${density}/${resourceName}.png`,
      );
    }
  }
}

async function writeIosImages() {
  // The App Store rejects an icon with an alpha channel.
  await writePng(
    renderImage({
      layer: 'all',
      size: 1024,
      cropSize: VISIBLE_SIZE,
    }).removeAlpha(),
    `${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`,
  );
  for (const scale of [2, 3]) {
    await writePng(
      renderImage({layer: 'mark', size: 132 * scale, cropSize: MARK_SIZE}),
      `${IOS_DIRECTORY}/BootSplashLogo.imageset/logo@${scale}x.png`,
    );
  }
}

runScript(async () => {
  await writeAndroidImages();
  await writeIosImages();
});
