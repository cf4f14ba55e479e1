import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { EXPO_ENV, ROOT, runExpo } from './setup.mjs';

const OUTPUT = join(ROOT, 'dist/web');
const STAMP = join(ROOT, 'dist/web.stamp');
const SOURCE_FOLDERS = ['src', 'assets', 'modules', 'public'];

function sourceFiles() {
  const atRoot = readdirSync(ROOT).filter((name) => /\.(tsx?|js|json|css)$/.test(name));
  const nested = SOURCE_FOLDERS.filter((folder) => existsSync(join(ROOT, folder))).flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map((path) => join(folder, path)),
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
  // The web app calls the origin that served it, whatever address is set for phone builds.
  const env = { ...EXPO_ENV, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: undefined };
  const draft = `${OUTPUT}-${process.pid}`;
  const succeeded = runExpo(['export', '-p', 'web', '--output-dir', draft], { cwd: ROOT, env });
  // A failed build leaves the last good one in place.
  rmSync(succeeded ? OUTPUT : draft, { recursive: true, force: true });
  if (!succeeded) throw new Error('The web build failed; its output is above.');
  renameSync(draft, OUTPUT);
  writeFileSync(STAMP, digest);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) buildWeb();
