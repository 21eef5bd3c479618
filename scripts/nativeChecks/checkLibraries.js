const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {dependencies} = require('../../package.json');
const linkingOverrides = require('../../react-native.config').dependencies;
const {runNode} = require('../runNode');
const {hasFile, listFiles, readText, reportMissing} = require('./projectFiles');

const PLATFORMS = ['android', 'ios'];
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

function listNativePackages(platform) {
  return Object.keys(dependencies).filter(
    name =>
      hasFile(`node_modules/${name}/android/src`) &&
      linkingOverrides[name]?.platforms[platform] !== null,
  );
}

function checkAutolinking() {
  const libraries = Object.values(
    JSON.parse(runNode(['node_modules/react-native/cli.js', 'config']))
      .dependencies,
  );
  return PLATFORMS.flatMap(platform =>
    reportMissing(
      `Not autolinked on ${platform}`,
      listNativePackages(platform),
      libraries
        .filter(({platforms}) => platforms[platform])
        .map(({name}) => name),
    ),
  );
}

function checkGradleScripts() {
  return listNativePackages('android')
    .map(name => `node_modules/${name}/android/build.gradle`)
    .filter(
      scriptPath =>
        hasFile(scriptPath) && /^\s*jcenter\(\)/m.test(readText(scriptPath)),
    )
    .map(scriptPath => `${scriptPath} calls jcenter(), which Gradle 9 removed`);
}

function listGeneratedHeaders(platform) {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'klarvo-codegen-'),
  );
  try {
    runNode([CODEGEN_SCRIPT, '-p', '.', '-t', platform, '-o', outputDirectory]);
    return listFiles(outputDirectory, /\.h$/);
  } finally {
    fs.rmSync(outputDirectory, {recursive: true, force: true});
  }
}

function checkCodegen() {
  return PLATFORMS.flatMap(platform => {
    const specNames = listNativePackages(platform)
      .map(
        name =>
          JSON.parse(readText(`node_modules/${name}/package.json`))
            .codegenConfig,
      )
      .filter(config => config && !config.includesGeneratedCode)
      .map(config => config.name);
    // A spec's name is that of a generated header or of its directory.
    const pathSegments = listGeneratedHeaders(platform).flatMap(headerPath =>
      headerPath.split(/[\\/.]/),
    );
    return reportMissing(
      `No ${platform} codegen output`,
      specNames,
      pathSegments,
    );
  });
}

module.exports = {checkAutolinking, checkCodegen, checkGradleScripts};
