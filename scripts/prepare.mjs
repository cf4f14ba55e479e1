// npm runs this to pack a tarball and to install from a git URL; both must carry the built web app.
import { realpathSync } from 'node:fs';

import { buildWeb } from './build.mjs';
import { ensureInstalled, ROOT } from './setup.mjs';

// It also runs after a plain install in the checkout, where there is nothing to ship.
const isPacking = ['pack', 'publish'].includes(process.env.npm_command ?? '');
const isOwnInstall = realpathSync(process.env.INIT_CWD ?? ROOT).startsWith(realpathSync(ROOT));
if (isPacking || (!isOwnInstall && process.env.npm_command !== 'ci')) {
  ensureInstalled();
  buildWeb();
}
