const path = require('node:path');
const {
  findCaptures,
  listFiles,
  readPlist,
  readText,
  readXml,
  reportMissing,
  reportMissingFiles,
} = require('./projectFiles');

const INFO_PLIST_PATH = 'ios/Klarvo/Info.plist';
const FONT_DIRECTORIES = [
  'assets/fonts',
  'node_modules/@react-native-vector-icons/ionicons/fonts',
];
const APP_GROUP_SOURCE_PATHS = [
  'includes/adapters/shareReceiver.js',
  'ios/ShareExtension/ShareInbox.swift',
];

function listTargetFiles(pattern) {
  return ['ios/Klarvo', 'ios/ShareExtension'].flatMap(directory =>
    listFiles(directory, pattern),
  );
}

/** Parses each property list and checks that the classes that it names exist. */
function checkPropertyLists() {
  return listTargetFiles(/\.(plist|xcprivacy)$/).flatMap(plistPath => {
    const classNames = findCaptures(
      JSON.stringify(readPlist(plistPath)),
      /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
    );
    return reportMissingFiles(
      plistPath,
      classNames.map(name =>
        path.join(path.dirname(plistPath), `${name}.swift`),
      ),
    );
  });
}

function checkFonts({UIAppFonts}) {
  const fontFileNames = FONT_DIRECTORIES.flatMap(directory =>
    listFiles(directory, /\.ttf$/),
  ).map(fontPath => path.basename(fontPath));
  return [
    ...reportMissing('Not listed in UIAppFonts', fontFileNames, UIAppFonts),
    ...reportMissing(
      'UIAppFonts lists a missing font',
      UIAppFonts,
      fontFileNames,
    ),
  ];
}

function checkLaunchScreen({UILaunchStoryboardName}) {
  const storyboardPath = `ios/Klarvo/${UILaunchStoryboardName}.storyboard`;
  return reportMissingFiles(
    storyboardPath,
    findCaptures(
      readXml(storyboardPath),
      /<imageView[^>]* image="([^"]+)"/g,
    ).map(imageName => `ios/Klarvo/Images.xcassets/${imageName}.imageset`),
  );
}

function checkAssetCatalog() {
  return listTargetFiles(/Contents\.json$/).flatMap(contentsPath => {
    const {images = []} = JSON.parse(readText(contentsPath));
    return reportMissingFiles(
      contentsPath,
      images
        .filter(({filename}) => filename)
        .map(({filename}) => path.join(path.dirname(contentsPath), filename)),
    );
  });
}

/** Skips the keys that Xcode extracts during a build, such as CFBundleName. */
function checkTranslations({CFBundleLocalizations}) {
  return listTargetFiles(/\.xcstrings$/)
    .flatMap(catalogPath =>
      Object.entries(JSON.parse(readText(catalogPath)).strings),
    )
    .filter(([, {extractionState}]) => extractionState === 'manual')
    .flatMap(([key, {localizations = {}}]) =>
      reportMissing(
        `No translation of ${key}`,
        CFBundleLocalizations,
        Object.keys(localizations),
      ),
    );
}

function checkAppGroup() {
  const appGroupIds = APP_GROUP_SOURCE_PATHS.flatMap(sourcePath =>
    findCaptures(readText(sourcePath), /['"](group\.[\w.]+)['"]/g),
  );
  return listTargetFiles(/\.entitlements$/).flatMap(entitlementsPath =>
    reportMissing(
      `App Group not in ${entitlementsPath}`,
      appGroupIds,
      readPlist(entitlementsPath)['com.apple.security.application-groups'] ??
        [],
    ),
  );
}

function checkIosResources() {
  const infoPlist = readPlist(INFO_PLIST_PATH);
  return [
    ...checkPropertyLists(),
    ...checkFonts(infoPlist),
    ...checkLaunchScreen(infoPlist),
    ...checkAssetCatalog(),
    ...checkTranslations(infoPlist),
    ...checkAppGroup(),
  ];
}

module.exports = {checkIosResources};
