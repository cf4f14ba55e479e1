// `expo prebuild`, leaving package.json as it was. Prebuild adds Expo and React Native to `dependencies`, which would
// bring them into every install of the server.
import { readFileSync, writeFileSync } from 'node:fs';

import { runExpo } from './setup.mjs';

const manifest = readFileSync('package.json');
const succeeded = runExpo(['prebuild', '--no-install', '--no-clean', ...process.argv.slice(2)]);
writeFileSync('package.json', manifest);
process.exitCode = succeeded ? 0 : 1;
