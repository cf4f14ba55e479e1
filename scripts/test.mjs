// Every check, in order. All of them run, so one report shows everything that is wrong.
import { spawnSync } from 'node:child_process';

import { chromiumPath } from './chromium.cjs';
import { ensureInstalled, EXPO_ENV, ROOT } from './setup.mjs';
import { NO_SHARED_FOLDER, sharedPath } from './shared-folder.cjs';

/** @typedef {{ name: string, command: string, skip?: string | false }} Check */

/** @type {Check[]} */
const CHECKS = [
  { name: 'lint', command: 'npm run --silent lint' },
  { name: 'types', command: 'npm run --silent typecheck' },
  { name: 'core, iOS and Android', command: 'npx jest' },
  { name: 'server, native config and lint rules', command: 'npm run --silent test:server' },
  ...['score.mjs', 'hands-free.mjs'].flatMap((scorer) =>
    [1, 2, 3].map((seed) => ({
      name: `recorded walks, ${scorer}, seed ${seed}`,
      command: `node ../shared/walks/${scorer} --seed ${seed}`,
      skip: !sharedPath && NO_SHARED_FOLDER,
    })),
  ),
  {
    name: 'browser',
    command: 'npm run --silent build:web && npx playwright test',
    skip: !chromiumPath && 'Chromium is not on the PATH',
  },
];

/** @param {Check} check */
function outcomeOf({ name, command, skip }) {
  if (skip) return `skipped, as ${skip}`;
  console.log(`\n== ${name}`);
  const { status } = spawnSync(command, { cwd: ROOT, shell: true, stdio: 'inherit', env: EXPO_ENV });
  return status === 0 ? 'passed' : 'FAILED';
}

ensureInstalled();
const outcomes = CHECKS.map(outcomeOf);
console.log(`\n${CHECKS.map(({ name }, index) => `${name}: ${outcomes[index]}`).join('\n')}`);
if (!sharedPath) console.log(`tests on MBTA data and GPS recordings: skipped, as ${NO_SHARED_FOLDER}`);
process.exitCode = outcomes.includes('FAILED') ? 1 : 0;
