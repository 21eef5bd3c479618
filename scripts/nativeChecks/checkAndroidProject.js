const path = require('node:path');
const {
  findCaptures,
  listFiles,
  readText,
  readXml,
  reportMissing,
  reportMissingFiles,
} = require('./projectFiles');

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const BUILD_SCRIPT_PATH = 'android/app/build.gradle';
// Set by the Android and React Native Gradle plugins.
const PLUGIN_PLACEHOLDERS = ['applicationId', 'usesCleartextTraffic'];
// Resolved by name at run time.
const JAVASCRIPT_RESOURCES = ['drawable/ic_notification'];

/** Returns the resources that a file defines, as `type/name`. */
function listDefinedResources(filePath) {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`${resourceType}/${path.parse(filePath).name}`];
  }
  return [...readXml(filePath).matchAll(/<(\w+) name="([^"]+)"/g)].map(
    ([, type, name]) => `${type}/${name}`,
  );
}

function listReferencedResources(filePath) {
  if (filePath.endsWith('.kt')) {
    return findCaptures(readText(filePath), /(?<![\w.])R\.(\w+\.\w+)/g).map(
      reference => reference.replace('.', '/'),
    );
  }
  // AppCompat defines the resources with the prefix abc_.
  return findCaptures(readXml(filePath), /@(\w+\/(?!abc_)[\w.]+)/g);
}

function checkResources() {
  const definedResources = listFiles(
    `${MAIN_DIRECTORY}/res`,
    /\.(png|xml)$/,
  ).flatMap(listDefinedResources);
  return [
    ...reportMissing(
      'Undefined resource',
      JAVASCRIPT_RESOURCES,
      definedResources,
    ),
    ...listFiles(MAIN_DIRECTORY, /\.(kt|xml)$/).flatMap(filePath =>
      reportMissing(
        `Undefined resource in ${filePath}`,
        listReferencedResources(filePath),
        definedResources,
      ),
    ),
  ];
}

function checkManifest() {
  const manifest = readXml(MANIFEST_PATH);
  const classPaths = findCaptures(manifest, /android:name="\.(\w+)"/g).map(
    className => `${MAIN_DIRECTORY}/java/app/klarvo/${className}.kt`,
  );
  const definedPlaceholders = [
    ...PLUGIN_PLACEHOLDERS,
    ...findCaptures(
      readText(BUILD_SCRIPT_PATH),
      /manifestPlaceholders\["(\w+)"\]/g,
    ),
  ];
  return [
    ...reportMissingFiles(MANIFEST_PATH, classPaths),
    ...reportMissing(
      'Undefined manifest placeholder',
      findCaptures(manifest, /\$\{(\w+)\}/g),
      definedPlaceholders,
    ),
  ];
}

function checkBuildScript() {
  const buildScript = readText(BUILD_SCRIPT_PATH);
  return reportMissingFiles(BUILD_SCRIPT_PATH, [
    ...findCaptures(buildScript, /"(scripts\/[^"]+)"/g),
    ...findCaptures(buildScript, /"([\w-]+\.(?:keystore|pro))"/g).map(
      fileName => `android/app/${fileName}`,
    ),
  ]);
}

function checkAndroidProject() {
  return [...checkManifest(), ...checkResources(), ...checkBuildScript()];
}

module.exports = {checkAndroidProject};
