import * as app from './support';

const { connect, launch, lines, network, page, pass, phone, press, requestsLike, stored } = app;

app.withBackend();

const FAR_AWAY = { lat: 42.6, lon: -70.3 };
const storedClueIds = (stopId) => stored(`stops/${stopId}`).clues.map(({ id }) => id);
const fills = () => requestsLike(/nearby/).length;

async function retireClueAt(stopId) {
  const [clue] = (await app.request('GET', `/stops/${stopId}/clues`, await app.moderator())).filter(
    ({ status }) => status === 'approved',
  );
  expect(storedClueIds(stopId)).toContain(clue.id);
  await app.judge(clue, 'retire');
  return clue.id;
}

async function reconnect() {
  await connect('offline');
  await connect('online');
}

test('a slow area answer does not bring back a clue that a newer stop answer withdrew', async () => {
  await launch();
  network.slow = /nearby/;
  await launch();
  const id = await retireClueAt('sample-1');
  await app.openNearestStop();
  await press('Back');
  expect(network.held).toHaveLength(1);
  await app.releaseAnswers();
  expect(storedClueIds('sample-1')).not.toContain(id);
});

test('reconnecting refreshes the cached clues, at stops opened lately and at the rest', async () => {
  await launch();
  await app.openNearestStop();
  await press('Back');
  const [opened, other] = [await retireClueAt('sample-1'), await retireClueAt('sample-2')];
  await reconnect();
  expect(storedClueIds('sample-1')).not.toContain(opened);
  expect(storedClueIds('sample-2')).not.toContain(other);
});

test('the cache is filled at launch, in another grid cell, and soon after a failure', async () => {
  await launch();
  await app.stand(20);
  expect(fills()).toBe(1);
  Object.assign(phone, { position: FAR_AWAY, connection: 'losingAnswers' });
  await app.stand(10);
  expect([fills(), lines(/^Try again/)]).toEqual([2, ['Try again']]);
  phone.connection = 'online';
  await app.stand(30);
  expect([fills(), lines(/^Try again/)]).toEqual([3, []]);
});

test('a walk to a stop outside the stored area is offered again after each restart', async () => {
  phone.position = FAR_AWAY;
  await launch();
  await app.search('stop sample-2');
  await press(/^Harbor Street at Anchor Lane/);
  await pass(1);
  await press('Start guidance');
  await launch();
  expect(page()).toContain('Resume guidance');
  await connect('offline');
  await launch();
  await press('Resume guidance');
  expect(app.heading()).toContain('Harbor Street at Anchor Lane');
});
