// Called by Gradle and Xcode before a release build.
const {
  assertReleaseEnvironment,
  readAppEnvironment,
} = require('./appEnvironment');
const {runScript} = require('./runScript');

runScript(() => assertReleaseEnvironment(readAppEnvironment()));
