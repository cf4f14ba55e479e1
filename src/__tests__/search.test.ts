import { coarsePosition } from '@/core/search/nearest-stops';

import * as app from './support';

const { connect, launch, lines, network, page, pass, phone, requestsLike, search } = app;

app.withBackend();

test.each(['online', 'offline'])(
  '%s, equal matches go nearest first, and only the grid cell is sent',
  async (connection) => {
    for (const [number, destination] of [
      [1, 'Lighthouse Park'],
      [2, 'Tidewater Square'],
    ]) {
      phone.connection = 'online';
      await app.launchNear(number, 1);
      await connect(connection);
      await search('harbor street');
      expect(lines(/^Harbor Street/)[0]).toMatch(new RegExp(`Anchor Lane.*70 to ${destination}`));
      expect(requestsLike(/search/).at(-1)!.params).toEqual({
        q: 'harbor street',
        ...coarsePosition(phone.position!),
      });
    }
  },
);

test('a slow answer is "Searching", and its stops follow', async () => {
  phone.position = { lat: 42.6, lon: -70.3 };
  await launch();
  network.slow = /search/;
  await search('anchor');
  expect(page()).toContain('Searching.');
  expect(page() + (await app.heard(5))).not.toMatch(/No stops found|no connection/);
  await app.releaseAnswers();
  expect(await app.heard(10)).toMatch(/2 stops found\.$/);
});

test('a search that gets no answer says what was searched, and runs again on reconnecting', async () => {
  await launch();
  await connect('hanging');
  await search('anchor');
  expect(page()).toContain('Searching. 2 stops found so far.');
  await pass(10);
  expect(page()).toContain('2 stops found. The server is taking too long to answer. So only stops stored');
  await connect('offline');
  await connect('online');
  expect(lines(/stops found/)).toEqual(['2 stops found.']);
});

test('a route has a list for each direction asked for', async () => {
  await launch();
  await search('fifty nine');
  expect(lines(/^Route 59/)).toEqual(['Route 59 outbound', 'Route 59 inbound']);
  await search('59 inbound');
  expect(lines(/^Route 59|found/)).toEqual(['3 stops found.', 'Route 59 inbound']);
});
