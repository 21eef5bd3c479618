const which = require('which');

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's launch options for the installed Chromium. */
function getLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `none of ${COMMAND_NAMES.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return {executablePath, args: ['--disable-gpu', '--disable-quic']};
}

module.exports = {getLaunchOptions};
