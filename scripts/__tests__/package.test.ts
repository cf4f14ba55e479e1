import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { dependencies } from '../../package.json';
import { ROOT } from '../../server/__tests__/support/spawn';

const PACKAGE_IMPORT = /^import (?!type )[^;]*?'((?:@[\w-]+\/)?[\w-]+)(?:\/[^']*)?';$/gm;

test('an install brings the packages that the server imports, and no others', () => {
  const sources = ['server', 'src/core']
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder), { recursive: true }).map((path) => join(folder, path)),
    )
    .filter((path) => path.endsWith('.ts') && !path.includes('__tests__'))
    .map((path) => readFileSync(join(ROOT, path), 'utf8'));
  const imported = [...sources.join('\n').matchAll(PACKAGE_IMPORT)].map(([, name]) => name);
  assert.deepEqual(new Set(Object.keys(dependencies)), new Set(['tsx', ...imported]));
});
