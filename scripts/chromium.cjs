const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** @type {string[]} */
const folders = (process.env.PATH ?? '').split(delimiter);

/** The browser for tests and benchmarks: CHROMIUM_PATH, or the first one on the PATH. */
exports.chromiumPath =
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
