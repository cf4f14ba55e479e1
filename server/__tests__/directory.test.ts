import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openStore } from '../db/store';
import { Directory } from '../stops/directory';
import { feedFolder, startService, STOP } from './support/service';

test("another process's clues show at once, and only an import indexes the stops again", async (t) => {
  const { store, importFrom, addApproved, judge } = await startService(t);
  const other = await openStore(store.dataDir);
  t.after(other.close);
  const directory = new Directory(other, false);
  const first = await directory.catalog();
  async function served() {
    const catalog = await directory.catalog();
    const stop = catalog.require(STOP.id);
    const [{ clueCount }] = JSON.parse(await directory.toJson([stop]));
    const [{ clues }] = await directory.withClues([stop]);
    return { clueCount, ids: clues.map((clue) => clue.id), indexedAgain: catalog !== first };
  }

  assert.deepEqual(await served(), { clueCount: 0, ids: [], indexedAgain: false });
  const clue = await addApproved();
  assert.deepEqual(await served(), { clueCount: 1, ids: [clue.id], indexedAgain: false });
  await importFrom(await feedFolder());
  assert.deepEqual(await served(), { clueCount: 1, ids: [clue.id], indexedAgain: true });
  await judge(clue, 'retire');
  assert.deepEqual(await served(), { clueCount: 0, ids: [], indexedAgain: true });
});
