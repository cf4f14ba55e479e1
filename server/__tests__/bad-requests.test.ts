import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { refusalSchema } from '../../src/core/models/fields';
import { goodRequests, send } from './support/routes';
import { assertRefused, client, signUp, startService, STOP } from './support/service';

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  '\ud800',
  '__proto__',
  'constructor',
  "' OR 1=1 --",
  '1e999',
  '-0',
  'x'.repeat(3000),
];
const oddText = fc.oneof(fc.constantFrom(...ODD_TEXT), fc.string({ unit: 'binary' }));
const oddValue = fc.oneof(
  oddText,
  fc.jsonValue(),
  fc.constantFrom(undefined, 1e308, -1, 2 ** 53, '0000-01-01T00:00:00Z'),
);
const oddId = fc.oneof(
  fc.constantFrom('%', '%00', '%ED%A0%80', '__proto__', 'x'.repeat(3000)),
  fc.webSegment().map((id) => `-${id}`),
);

/** The value with one field, or the whole of it, replaced by something odd. */
function spoiled(value) {
  if (Array.isArray(value)) return fc.oneof(oddValue, fc.array(spoiled(value[0]), { maxLength: 3 }));
  const field = fc.constantFrom('extra', ...Object.keys(value));
  const oneField = fc.tuple(field, oddValue).map(([name, odd]) => ({ ...value, [name]: odd }));
  return fc.oneof({ arbitrary: oneField, weight: 5 }, oddValue);
}

test('seeded malformed requests to every route never give a 500', async (t) => {
  const { as, add } = await startService(t, { env: { SIGN_IN_LIMIT_PER_MINUTE: '2' } });
  const caller = await as('moderator');
  const requests = goodRequests({ own: await add({}, caller), others: await add() });
  for (const [route, [, good = {}]] of Object.entries<any>(requests)) {
    const queryField = fc.constantFrom('extra', ...Object.keys(good.query ?? {}));
    const request = fc.record({
      id: fc.oneof({ arbitrary: fc.constant(good.id), weight: 2 }, oddId),
      query: fc.tuple(queryField, oddText).map(([name, odd]) => ({ ...good.query, [name]: odd })),
      body: route.startsWith('GET') ? fc.constant(undefined) : spoiled(good.body ?? {}),
    });
    await fc.assert(
      fc.asyncProperty(request, async (bad) => {
        const { status, body } = await send(caller, route, bad);
        assert.ok(status < 500, `${route} answered ${status}`);
        if (status >= 400) refusalSchema.strict().parse(body);
      }),
      { seed: 3, numRuns: 60 },
    );
  }
});

test('a body that is not JSON or is too large, and an unknown address, get plain refusals', async (t) => {
  const { url, anyone } = await startService(t);
  const post = async (body, type) => {
    const response = await fetch(`${url}/auth/login`, {
      method: 'POST',
      body,
      headers: { 'content-type': type },
    });
    return { status: response.status, body: await response.json() };
  };
  assertRefused(await post('{"email":', 'application/json'), 400, 'bad_request');
  assertRefused(await post('{"__proto__":{}}', 'application/json'), 400, 'bad_request');
  assertRefused(await post('email=a', 'application/x-www-form-urlencoded'), 400, 'bad_request');
  assertRefused(await post(Buffer.from([0xff, 0xfe]), 'application/json'), 400, 'bad_request');
  assertRefused(await post('{}', ';;'), 415, 'not_json');
  assertRefused(await post(`"${'x'.repeat(512 * 1024)}"`, 'application/json'), 413, 'too_large');
  assertRefused(await anyone('GET /nothing'), 404, 'not_found');
  assertRefused(await anyone(`GET /stops/search?q=${'x'.repeat(20_000)}`), 431, 'too_large');
});

const from = (url, address, token = undefined) => client(url, token, { 'x-forwarded-for': address });
const statuses = async (count, request) => {
  const seen = [];
  for (let index = 0; index < count; index++) seen.push((await request(index)).status);
  return seen;
};

test('the request limit is for each rider behind our proxy, and for each account at one address', async (t) => {
  const { url, volunteer } = await startService(t, { env: { RATE_LIMIT_PER_MINUTE: '3' } });
  const stop = `GET /stops/${STOP.id}`;
  const busy = from(url, '192.0.2.1');
  assert.deepEqual(await statuses(3, () => busy(stop)), [200, 200, 200]);
  const refused = await busy(stop);
  assertRefused(refused, 429, 'rate_limited');
  assert.ok(Number(refused.headers.get('retry-after')) > 0);

  // The proxy adds the true address last, so a rider cannot choose their own.
  assert.equal((await from(url, '192.0.2.9, 192.0.2.1')(stop)).status, 429);
  assert.equal((await from(url, '192.0.2.2')(stop)).status, 200);
  assert.equal((await from(url, '192.0.2.1', volunteer.token)(stop)).status, 200);
  assert.deepEqual([(await busy('GET /health')).status, (await busy('HEAD /ping')).status], [200, 204]);
});

test('a forwarded address is ignored when no proxy is trusted', async (t) => {
  const { url } = await startService(t, { env: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: 'none' } });
  assert.deepEqual(
    await statuses(2, (index) => from(url, `192.0.2.${index}`)(`GET /stops/${STOP.id}`)),
    [200, 429],
  );
});

test("wrong passwords are limited without locking out the account's owner or others at that address", async (t) => {
  const { url } = await startService(t, { env: { SIGN_IN_LIMIT_PER_MINUTE: '2' } });
  const [owner, guesser, account] = [from(url, '192.0.2.1'), from(url, '192.0.2.2'), signUp()];
  await owner('POST /auth/signup', account);
  const tries = await statuses(30, () => guesser('POST /auth/login', { ...account, password: 'guess' }));
  assert.deepEqual(tries, [401, 401, ...Array(28).fill(429)]);
  assert.equal((await owner('POST /auth/login', account)).status, 200);
  assert.equal((await guesser('POST /auth/signup', signUp())).status, 201);
});
