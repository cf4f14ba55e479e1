const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FOLDER = join(__dirname, '../../shared');

/**
 * Gives a path in the folder of MBTA data and recorded walks beside the checkout. A plain clone has no such folder.
 * @type {((inside: string) => string) | undefined}
 */
exports.sharedPath = existsSync(FOLDER) ? (inside) => join(FOLDER, inside) : undefined;

exports.NO_SHARED_FOLDER = 'there is no ../shared folder';
