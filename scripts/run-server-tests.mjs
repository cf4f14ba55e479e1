// Node 20's test runner takes no glob and finds no TypeScript, so this lists the files. Arguments pick among them.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './setup.mjs';

const filters = process.argv.slice(2);
const files = readdirSync(join(ROOT, 'server'), { recursive: true })
  .filter((path) => path.endsWith('.test.ts'))
  .map((path) => join('server', path))
  .filter((path) => filters.length === 0 || filters.some((filter) => path.includes(filter)));
if (files.length === 0) throw new Error(`No server test matches ${filters.join(' or ')}.`);

const args = ['--import', 'tsx', '--test', '--test-reporter=spec', ...files];
process.exit(spawnSync(process.execPath, args, { cwd: ROOT, stdio: 'inherit' }).status ?? 1);
