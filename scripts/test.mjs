// Every check, in order. All of them run, so one report shows everything that is wrong.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { chromiumPath } from './chromium.cjs';
import { ensureInstalled, EXPO_ENV, ROOT } from './setup.mjs';

const SCORER = '../shared/walks/score.mjs';
const noScorer = !existsSync(join(ROOT, SCORER)) && `${SCORER} is missing`;
const noBrowser = !chromiumPath && 'Chromium is not on the PATH';

const CHECKS = [
  { name: 'lint', command: 'npm run --silent lint' },
  { name: 'types', command: 'npm run --silent typecheck' },
  { name: 'core, iOS and Android', command: 'npx jest' },
  { name: 'server and native config', command: 'npm run --silent test:server' },
  ...[1, 2, 3].map((seed) => ({
    name: `guidance scorer, seed ${seed}`,
    command: `node ${SCORER} --seed ${seed}`,
    skip: noScorer,
  })),
  { name: 'browser', command: 'npm run --silent build:web && npx playwright test', skip: noBrowser },
];

function outcomeOf({ name, command, skip }) {
  console.log(`\n== ${name}`);
  if (skip) return process.env.CI ? `FAILED: ${skip}, and nothing may skip in CI` : `skipped: ${skip}`;
  return spawnSync(command, { cwd: ROOT, shell: true, stdio: 'inherit', env: EXPO_ENV }).status === 0
    ? 'passed'
    : 'FAILED';
}

ensureInstalled();
const outcomes = CHECKS.map(outcomeOf);
console.log(`\n${CHECKS.map(({ name }, index) => `${name}: ${outcomes[index]}`).join('\n')}`);
process.exitCode = outcomes.some((outcome) => outcome.startsWith('FAILED')) ? 1 : 0;
