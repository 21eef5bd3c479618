import {findBundleViolations} from '../../scripts/bundleViolations';

const VALID_BUNDLE = {
  code: 'var display = "none";',
  modulePaths: ['index.js', 'node_modules/library/dev/index.js'],
  modelApiKeys: [undefined, 'none', 'test-key-0123456789'],
};

it('accepts a bundle of app and library modules', () => {
  expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
});

it.each([
  ['the module dev/start.js', {modulePaths: ['dev/start.js']}],
  ['the module server/index.js', {modulePaths: ['server/index.js']}],
  ['a reference to MODEL_API_KEY', {code: 'process.env.MODEL_API_KEY'}],
  ['the value of MODEL_API_KEY', {code: 'var key = "test-key-0123456789";'}],
])('reports %s', (expectedViolation, overrides) => {
  expect(findBundleViolations({...VALID_BUNDLE, ...overrides})).toEqual([
    expectedViolation,
  ]);
});
