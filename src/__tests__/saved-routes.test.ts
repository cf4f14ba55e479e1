import * as app from './support';

const { connect, heard, launch, lines, openTab, page, phone, press, savedRoute, store } = app;

app.withBackend();

const routes = () => lines(/^Route \d+[ ,].*from/).map((line) => Number(/\d+/.exec(line)![0]));
const entry = (number) => `Route ${number}, from Elm Street`;

function launchWith(...entries) {
  store('savedRoutes', entries);
  return launch();
}

async function remove(number) {
  await openTab('Saved');
  await app.perform(entry(number), 'Delete');
  await press('Delete route');
}

test("Home ranks by use, then by last use, while Saved Routes keeps the rider's order", async () => {
  await launchWith(savedRoute(1), savedRoute(2, { stopId: 'sample-1' }), savedRoute(3, { useCount: 2 }));
  expect(routes()).toEqual([3, 1, 2]);
  await app.startGuidance();
  await launch();
  expect(routes()).toEqual([2, 3, 1]);
  await press(entry(1));
  await press('Back');
  expect(routes()[2]).toBe(3);
  await openTab('Saved');
  expect(routes()).toEqual([1, 2, 3]);
});

test('a 21st route replaces the least used one, but only if the rider agrees', async () => {
  await launchWith(...Array.from({ length: 20 }, (_, i) => savedRoute(i + 1, { useCount: i === 6 ? 0 : 5 })));
  await app.openNearestStop();
  await press(/^Save route 70/);
  expect([page().includes(entry(7)), app.screenFaults()]).toEqual([true, []]);
  await press('Cancel');
  await press(/^Save route 71/);
  await press('Replace it');
  await press(/^Saved route 71/);
  expect(await heard()).toContain('already saved');
  await openTab('Saved');
  expect(routes()).toEqual([1, 2, 3, 4, 5, 6, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 71]);
});

test('known fault: every action on a saved route does something and says so, and it lasts', async () => {
  await launchWith(savedRoute(1), savedRoute(2), savedRoute(3));
  await openTab('Saved');
  await app.perform(entry(1), 'Move up');
  expect(await heard()).toBe('Already first.');
  await app.perform(entry(1), 'Move down');
  expect([routes(), await heard()]).toEqual([[2, 1, 3], 'Moved to 2 of 3.']);
  await remove(2);
  expect([await heard(), phone.focus]).toEqual([`Deleted. ${entry(2)}.`, 'Reorder or delete']);
  await press('Reorder or delete');
  await press(`Move up: ${entry(3)}`);
  await launch();
  await openTab('Saved');
  expect(routes()).toEqual([3, 1]);
});

test('signing in merges two phones, and an entry deleted offline stays deleted on both', async () => {
  const rider = await app.newAccount('rider');
  await launchWith(savedRoute(1), savedRoute(2));
  await app.signIn(rider);
  const firstPhone = new Map(phone.storage);

  phone.storage.clear();
  await launchWith(savedRoute(3));
  await app.signIn(rider);
  await openTab('Saved');
  expect(routes()).toEqual([3, 1, 2]);
  await connect('offline');
  await remove(1);
  phone.connection = 'online';
  await launch();
  expect(routes().sort()).toEqual([2, 3]);

  phone.storage = firstPhone;
  await launch();
  expect(routes().sort()).toEqual([2, 3]);
});

test('a change made while a backup is on its way is not undone by the answer', async () => {
  await launchWith(savedRoute(1), savedRoute(2));
  app.network.slow = /saved-routes/;
  await app.signIn(await app.newAccount('rider'));
  await remove(1);
  await connect('offline');
  await app.releaseAnswers();
  expect(routes()).toEqual([2]);
});

test('a far stop that a backup brings to this phone is cached for use with no signal', async () => {
  const rider = await app.newAccount('rider');
  await app.call('PUT', '/saved-routes', rider, [savedRoute(1)]);
  phone.position = { lat: 42.6, lon: -70.3 };
  await launch();
  await app.signIn(rider);
  await connect('offline');
  await launch();
  await press(entry(1));
  expect(page()).toContain('This stop has 2 clues.');
});

test('Arrivals can be narrowed to saved routes', async () => {
  await launchWith(savedRoute(59));
  await openTab('Arrivals');
  expect(lines(/^Route \d+$/).sort()).toEqual(['Route 59', 'Route 70', 'Route 71']);
  await press('Saved routes only');
  expect(lines(/^Route \d+$/)).toEqual(['Route 59']);
});
