// Builds the release bytecode of both platforms into build/<platform>/.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {
  ROOT_DIRECTORY,
  assertReleaseEnvironment,
  readAppEnvironment,
  readDotenvFile,
} = require('./appEnvironment');
const {findBundleViolations} = require('./bundleViolations');
const {runNode} = require('./runNode');
const {runScript} = require('./runScript');

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function createBundle(platform, bundlePath) {
  runNode(
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // Gradle and Xcode also leave minification to hermesc.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
      // For example: npm run bundle -- --max-workers=2
      ...process.argv.slice(2),
    ],
    {stdio: 'inherit'},
  );
}

function assertBundleContent(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const violations = findBundleViolations({
    code: fs.readFileSync(bundlePath, 'utf8'),
    modulePaths: sources.map(source => path.relative(ROOT_DIRECTORY, source)),
    modelApiKeys: [process.env.MODEL_API_KEY, readDotenvFile().MODEL_API_KEY],
  });
  if (violations.length > 0) {
    throw new Error(`${bundlePath} contains ${violations.join(', ')}`);
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform],
  );
  execFileSync(
    hermescPath,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

function buildPlatform(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});

  createBundle(platform, bundlePath);
  assertBundleContent(bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const megabyteCount = fs.statSync(bytecodePath).size / 1e6;
  console.log(
    `${path.relative(ROOT_DIRECTORY, bytecodePath)}: ${megabyteCount.toFixed(1)} MB`,
  );
}

runScript(() => {
  assertReleaseEnvironment(readAppEnvironment());
  buildPlatform('android');
  buildPlatform('ios');
});
