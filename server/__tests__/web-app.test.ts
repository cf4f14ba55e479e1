import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

import { tempFile } from './support/loopback';
import { assertRefused, startService } from './support/service';

const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';
const folder = dirname(tempFile('index.html', '<html><head></head><body></body></html>'));
writeFileSync(join(folder, BUNDLE), 'console.log(1);'.repeat(5000));

test('only the sample tells the web app where its walker starts', async (t) => {
  const page = async (web) => (await fetch((await startService(t, { web })).url)).text();
  assert.match(
    await page({ folder, sampleStart: { lat: 1, lon: -2 } }),
    /<meta name="sample-start" content="1,-2"><\/head>/,
  );
  assert.doesNotMatch(await page({ folder }), /sample-start/);
});

test('hashed files are compressed and kept for a year; the page is checked each time', async (t) => {
  const { url, anyone } = await startService(t, { web: { folder } });
  const [page, bundle] = [await fetch(url), await fetch(`${url}/${BUNDLE}`)];
  assert.equal((await bundle.text()).length, 75_000);
  assert.match(bundle.headers.get('content-encoding'), /gzip|br/);
  assert.match(bundle.headers.get('cache-control'), /max-age=31536000, immutable/);
  assert.match(page.headers.get('cache-control'), /no-cache/);
  assert.match(page.headers.get('content-security-policy'), /default-src 'self'/);
  assert.doesNotMatch(page.headers.get('content-security-policy'), /upgrade-insecure-requests/);

  for (const path of ['/missing.js', '/..%2f..%2fetc', '/%00'])
    assert.ok([400, 404].includes((await anyone(`GET ${path}`)).status));
  assertRefused(await anyone('GET /stops/nowhere'), 404, 'stop_not_found');
});
