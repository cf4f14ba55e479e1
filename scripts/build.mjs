import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { EXPO_ENV, ROOT, TO_STDERR } from './setup.mjs';

const OUTPUT = join(ROOT, 'dist/web');
const STAMP = join(ROOT, 'dist/web.stamp');
const SOURCE_FOLDERS = ['src', 'assets', 'modules', 'public'];

function sourceFiles() {
  const atRoot = readdirSync(ROOT).filter((name) => /\.(tsx?|js|json|css)$/.test(name));
  const nested = SOURCE_FOLDERS.filter((folder) => existsSync(join(ROOT, folder))).flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true }).map((path) => join(folder, path)),
  );
  return [...atRoot, ...nested]
    .filter((path) => !path.includes('__tests__') && statSync(join(ROOT, path)).isFile())
    .sort();
}

function sourceDigest() {
  const hash = createHash('sha256');
  for (const path of sourceFiles()) hash.update(path).update(readFileSync(join(ROOT, path)));
  return hash.digest('hex');
}

/** Exports the web app into dist/web, unless that is already built from these sources. */
export function buildWeb() {
  const digest = sourceDigest();
  const built = existsSync(join(OUTPUT, 'index.html')) && existsSync(STAMP);
  if (built && readFileSync(STAMP, 'utf8') === digest) return;

  console.error('Building the web app.');
  const env = { ...EXPO_ENV, EXPO_NO_DOTENV: '1' };
  // The web app calls the origin that served it, whatever address is set for phone builds.
  delete env.EXPO_PUBLIC_API_URL;
  const draft = `${OUTPUT}-${process.pid}`;
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [expo, 'export', '-p', 'web', '--output-dir', draft], {
    cwd: ROOT,
    stdio: TO_STDERR,
    env,
  });
  // A failed build leaves the last good one in place.
  rmSync(status === 0 ? OUTPUT : draft, { recursive: true, force: true });
  if (status !== 0) throw new Error('The web build failed; its output is above.');
  renameSync(draft, OUTPUT);
  writeFileSync(STAMP, digest);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) buildWeb();
