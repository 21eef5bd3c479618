// Checks the Android and iOS projects as far as is possible without their SDKs.
const {checkAndroidProject} = require('./nativeChecks/checkAndroidProject');
const {checkIosResources} = require('./nativeChecks/checkIosResources');
const {
  checkAutolinking,
  checkCodegen,
  checkGradleScripts,
} = require('./nativeChecks/checkLibraries');
const {checkXcodeProject} = require('./nativeChecks/checkXcodeProject');
const {runScript} = require('./runScript');

// Each check returns a list of error messages.
const CHECKS = {
  'Android project': checkAndroidProject,
  'Xcode project': checkXcodeProject,
  'iOS resources': checkIosResources,
  'Library Gradle scripts': checkGradleScripts,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
};

runScript(() => {
  for (const [checkName, runCheck] of Object.entries(CHECKS)) {
    const errorMessages = new Set(runCheck());
    if (errorMessages.size > 0) {
      throw new Error(
        [`${checkName} check failed`, ...errorMessages].join('\n  '),
      );
    }
    console.log(`${checkName}: passed`);
  }
});
