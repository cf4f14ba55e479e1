const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** @type {string[]} */
const folders = (process.env.PATH ?? '').split(delimiter);

/** The browser for tests and benchmarks: CHROMIUM_PATH, or the first one on the PATH. */
exports.chromiumPath =
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);

/** Playwright's options for that browser, kept to loopback. */
exports.launchOptions = {
  executablePath: exports.chromiumPath,
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};
