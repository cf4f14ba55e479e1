import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import JSZip from 'jszip';

import { tempFolder } from './service';

/** A stand-in for the agency's web server. Assign `respond` to change what it does. */
export async function feedServer(t, respond) {
  const agency = { url: '', requests: 0, respond };
  const server = createServer((request, response) => (agency.requests++, agency.respond(response, request)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  agency.url = `http://127.0.0.1:${(server.address() as any).port}`;
  return agency;
}

export function zipOf(folder, { inside = '', compression = 'DEFLATE' }: any = {}) {
  const zip = new JSZip();
  for (const name of readdirSync(folder)) zip.file(inside + name, readFileSync(join(folder, name)));
  return zip.generateAsync({ type: 'nodebuffer', compression });
}

export function tempFile(name, content) {
  const path = join(tempFolder(), name);
  writeFileSync(path, content);
  return path;
}

/** Waits for something that happens in the background. */
export async function eventually(check) {
  for (let tries = 0; tries < 3000; tries++) {
    if (await check()) return;
    await sleep(20);
  }
  assert.fail(`This never came true: ${check}`);
}
