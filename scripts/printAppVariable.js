// Called by Gradle and Xcode: node scripts/printAppVariable.js GOOGLE_MAPS_API_KEY
const {readAppEnvironment} = require('./appEnvironment');
const {runScript} = require('./runScript');

runScript(() => {
  const variableName = process.argv[2];
  const value = readAppEnvironment()[variableName];
  if (value === undefined) {
    throw new Error(`"${variableName}" is not a variable of the app`);
  }
  process.stdout.write(value);
});
