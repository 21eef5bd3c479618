// Preloaded with `node -r`, so that Node scripts can import the app's modules.
// The contract and server workspaces are native ES modules and load unchanged.
require('@babel/register')({
  only: ['./benchmarks', './dev', './e2e', './includes'],
});
