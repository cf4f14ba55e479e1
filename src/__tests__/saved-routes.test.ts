import * as app from './support';

const { connect, heard, launch, lines, openTab, page, phone, press, savedRoute, store } = app;

app.withBackend();

const routes = () =>
  lines(/^(This route no longer stops here\. )?Route \d+[ ,].*from/).map((line) =>
    Number(/\d+/.exec(line)![0]),
  );
const entry = (number) => `Route ${number}, from Elm Street`;
const row = (number) => new RegExp(`^(?!Deleted).*${entry(number)}`);

function launchWith(...entries) {
  store('savedRoutes', entries);
  return launch();
}

async function remove(number) {
  await openTab('Saved');
  await app.perform(row(number), 'Delete');
  await press('Delete route');
}

async function savedList() {
  await openTab('Saved');
  return routes();
}

async function signOut() {
  await openTab('Account');
  await press('Sign out');
}

const backedUp = async (rider) =>
  (await app.request('GET', '/saved-routes', rider)).map(({ routeId }) => Number(routeId));

test("Home ranks by use, then by last use, while Saved Routes keeps the rider's order", async () => {
  await launchWith(savedRoute(1), savedRoute(2, { stopId: 'sample-1' }), savedRoute(3, { useCount: 2 }));
  expect(routes()).toEqual([3, 1, 2]);
  await app.startGuidance();
  await launch();
  expect(routes()).toEqual([2, 3, 1]);
  await press(row(1));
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

test('with 23 routes after a merge, replacing one saves the new one', async () => {
  await launchWith(...Array.from({ length: 23 }, (_, i) => savedRoute(i + 1, { useCount: i })));
  await app.openNearestStop();
  await press(/^Save route 71/);
  await press('Replace it');
  expect(await heard(10)).toContain('Saved route 71');
  expect(await savedList()).toEqual([...Array.from({ length: 22 }, (_, i) => i + 2), 71]);
});

test('known fault: an entry follows a renumbered route or stop, or says what changed', async () => {
  await launch();
  await app.kill();
  const stop = app.stored('stops/sample-1');
  const { directionId } = stop.routes[0];
  store('stops/renumbered', { ...stop, id: 'renumbered' });
  store('stops/gone', { ...stop, id: 'gone', lat: stop.lat - 0.0002 });
  await launchWith(
    savedRoute(1, { routeName: '70', directionId, stopId: 'sample-1' }),
    savedRoute(71, { directionId, stopId: 'renumbered' }),
    savedRoute(72, { routeId: '70', directionId, stopId: 'gone' }),
    savedRoute(73),
  );
  await openTab('Saved');
  expect(lines(/from/)).toEqual([
    expect.stringMatching(/^Route 70 to Lighthouse Park, from Harbor Street at Anchor Lane/),
    expect.stringMatching(/^Route 71 to Compass Hill, from Harbor Street at Anchor Lane/),
    expect.stringMatching(/^Stop removed\. Route 70, from Elm Street/),
    expect.stringMatching(/^This route no longer stops here\. Route 73/),
  ]);
  await press(/^Route 71/);
  expect(lines(/^Saved route 7/)).toHaveLength(2);
});

test('known fault: every action on a saved route does something and says so, and it lasts', async () => {
  await launchWith(savedRoute(1), savedRoute(2), savedRoute(3));
  await openTab('Saved');
  await app.perform(row(1), 'Move up');
  expect(await heard()).toBe('Already first.');
  await app.perform(row(1), 'Move down');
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

test("a second account on a phone neither gets nor deletes the first one's routes", async () => {
  const [first, second] = [await app.newAccount('rider'), await app.newAccount('rider')];
  // The released app copied entries between accounts, ids and all.
  await app.request('PUT', '/saved-routes', second, [savedRoute(2)]);
  await launchWith(savedRoute(1), savedRoute(2));
  await app.signIn(first);
  await signOut();
  await openTab('Home');
  await app.openNearestStop();
  await press(/^Save route 70/);
  expect(await savedList()).toEqual([1, 2, 70]);

  await app.signIn(second);
  expect(await savedList()).toEqual([70, 2]);
  await remove(2);
  await signOut();
  await launch();
  await app.signIn(first);
  expect([await savedList(), await backedUp(first), await backedUp(second)]).toEqual([[1, 2], [1, 2], [70]]);
});

test("an account's changes that were never backed up wait on the phone while another is signed in", async () => {
  const [first, second] = [await app.newAccount('rider'), await app.newAccount('rider')];
  const userId = first.user.id;
  await app.request('PUT', '/saved-routes', first, [savedRoute(2)]);
  await launchWith(savedRoute(1, { userId }), savedRoute(2, { userId, deleted: true }));
  await app.signIn(second);
  expect([await savedList(), await backedUp(second)]).toEqual([[], []]);
  await signOut();
  await app.signIn(first);
  expect([await savedList(), await backedUp(first)]).toEqual([[1], [1]]);
});

test("a deleted account's routes stay on the phone, and join the next account", async () => {
  await launchWith(savedRoute(1));
  await app.signIn(await app.newAccount('rider'));
  await press('Delete account');
  await press(/^Delete my account/);
  const next = await app.newAccount('rider');
  await app.signIn(next);
  expect([await savedList(), await backedUp(next)]).toEqual([[1], [1]]);
});

test('a reorder reaches the other phone, even one made offline before a restart', async () => {
  await launchWith(savedRoute(1), savedRoute(2), savedRoute(3));
  await app.signIn(await app.newAccount('rider'));
  const otherPhone = new Map(phone.storage);
  await connect('offline');
  await openTab('Saved');
  await app.perform(row(3), 'Move up');
  phone.connection = 'online';
  await launch();

  phone.storage = otherPhone;
  await launch();
  expect(await savedList()).toEqual([1, 3, 2]);
});

test('a failed backup is retried', async () => {
  const rider = await app.newAccount('rider');
  await launchWith(savedRoute(1), savedRoute(2));
  await app.signIn(rider);
  // The phone is told of no change in its connection.
  phone.connection = 'signInPage';
  await remove(1);
  phone.connection = 'online';
  expect(await backedUp(rider)).toEqual([1, 2]);
  await app.pass(60);
  expect(await backedUp(rider)).toEqual([2]);
});

test('saving a route that the other phone has deleted saves it', async () => {
  const rider = await app.newAccount('rider');
  await launch();
  await app.signIn(rider);
  await openTab('Home');
  await app.openNearestStop();
  await press(/^Save route 70/);
  const [saved] = await app.request('GET', '/saved-routes', rider);
  await app.request('PUT', '/saved-routes', rider, [{ ...saved, deleted: true }]);
  await press(/^Saved route 70 to Lighthouse Park$/);
  expect([await savedList(), await backedUp(rider)]).toEqual([[70], [70]]);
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
  await app.request('PUT', '/saved-routes', rider, [savedRoute(1)]);
  phone.position = { lat: 42.6, lon: -70.3 };
  await launch();
  await app.signIn(rider);
  await connect('offline');
  await launch();
  await press(row(1));
  expect(page()).toContain('This stop has 2 clues.');
});

test('Arrivals can be narrowed to saved routes', async () => {
  await launchWith(savedRoute(59));
  await openTab('Arrivals');
  expect(lines(/^Route \d+$/).sort()).toEqual(['Route 59', 'Route 70', 'Route 71']);
  await press('Saved routes only');
  expect(lines(/^Route \d+$/)).toEqual(['Route 59']);
});
