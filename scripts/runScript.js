/** Runs `main` and reports a failure in the format that Xcode shows as a build error. */
async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
  }
}

module.exports = {runScript};
