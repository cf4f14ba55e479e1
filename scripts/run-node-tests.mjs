// Node 20's test runner takes no glob and finds no TypeScript, so this lists the files. Arguments pick among them.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './setup.mjs';

const filters = process.argv.slice(2);
const files = ['server', 'scripts']
  .flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map((path) => join(folder, path)),
  )
  .filter((path) => path.endsWith('.test.ts'))
  .filter((path) => filters.length === 0 || filters.some((filter) => path.includes(filter)));
if (files.length === 0) throw new Error(`No test matches ${filters.join(' or ')}.`);

const args = ['--import', 'tsx', '--test', '--test-reporter=spec', ...files];
process.exit(spawnSync(process.execPath, args, { cwd: ROOT, stdio: 'inherit' }).status ?? 1);
