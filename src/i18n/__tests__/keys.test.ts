import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { i18n } from '..';

const SOURCE = join(__dirname, '../..');

test('every key that the source names is in en.json', () => {
  const keys = readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .flatMap((file) => readFileSync(join(SOURCE, file), 'utf8').match(/(?<=')[a-z]\w*(\.\w+)+(?=')/g) ?? [])
    .filter((key) => i18n.exists(key.split('.')[0], { returnObjects: true }));
  expect(keys.length).toBeGreaterThan(200);
  expect(keys.filter((key) => !i18n.exists(key) && !i18n.exists(key, { count: 2 }))).toEqual([]);
});
