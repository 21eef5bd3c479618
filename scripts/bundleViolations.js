const FORBIDDEN_MODULE_PATTERN = /^(dev|server)[\\/]/;
// A self-hosted model takes a placeholder key such as "none", which occurs in any bundle.
const MIN_API_KEY_LENGTH = 12;

/**
 * Describes each item that a release bundle must not contain.
 * `modulePaths` are relative to the repository root.
 */
function findBundleViolations({code, modulePaths, modelApiKeys}) {
  const violations = modulePaths
    .filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `the module ${modulePath}`);
  if (code.includes('MODEL_API_KEY')) {
    violations.push('a reference to MODEL_API_KEY');
  }
  if (
    modelApiKeys.some(
      key => key?.length >= MIN_API_KEY_LENGTH && code.includes(key),
    )
  ) {
    violations.push('the value of MODEL_API_KEY');
  }
  return violations;
}

module.exports = {findBundleViolations};
