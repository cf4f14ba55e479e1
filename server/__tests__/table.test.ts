import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';

import * as fc from 'fast-check';
import Papa from 'papaparse';

import { bytesAt } from '../adapters/mbta/live-feeds';
import { readTable } from '../files/table';
import { SERVER_LIMITS } from '../limits';
import { describeError } from '../refusal';
import { feedServer } from './support/loopback';

async function rowsOf(text, chunkBytes) {
  const bytes = Buffer.from(text);
  const chunks = Array.from({ length: Math.ceil(bytes.length / chunkBytes) }, (_, index) =>
    bytes.subarray(index * chunkBytes, (index + 1) * chunkBytes),
  );
  const rows = [];
  await readTable('table', Readable.from(chunks), { required: ['id'], optional: ['text'] }, (row) =>
    rows.push({ ...row }),
  );
  return rows;
}

test('a table reads back as written, wherever its chunks are cut', async () => {
  const cell = fc
    .string({ unit: fc.constantFrom('a', ' ', ',', ';', '"', '\n', 'é', '🚌') })
    .map((text) => text.trim());
  const style = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(cell, { minLength: 1 }),
      style,
      fc.integer({ min: 50, max: 30_000 }),
      async (cells, how, size) => {
        const rows = Array.from({ length: 4000 }, (_, index) => ({
          id: `${index}`,
          text: cells[index % cells.length],
        }));
        assert.deepEqual(await rowsOf(Papa.unparse(rows, how), size), rows);
      },
    ),
    { seed: 4, numRuns: 60 },
  );
});

test('a bad row in a file that then proves damaged is one error', async () => {
  async function* damaged() {
    yield Buffer.from('id,text\n,no id\n');
    throw new Error('it is damaged');
  }
  const read = readTable('table', damaged(), { required: ['id'] }, (_, validate) => validate());
  assert.match(await read.then(() => 'read', describeError), /row 2: id is missing/);
});

test('a row with no end and a feed past its size limit are refused', async (t) => {
  assert.match(await rowsOf(`id\n"${'x'.repeat(2e6)}`, 65_536).catch(describeError), /row 2 never ends/);
  const { url } = await feedServer(t, (response) =>
    response.end(Buffer.alloc(SERVER_LIMITS.realtimeFeedBytes + 1)),
  );
  await assert.rejects(bytesAt(url)(new AbortController().signal), /over the limit of 20 MB/);
});
