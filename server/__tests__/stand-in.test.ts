import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as z from 'zod';

import { listen } from '../http/listen';
import { FIXED_ANSWERS } from '../stand-in/answers';
import { createStandIn } from '../stand-in/stand-in';
import { documentedRoutes, send } from './support/routes';
import { client, startService } from './support/service';

test("the stand-in answers every route of the real backend, in the real backend's schemas", async (t) => {
  const routes = await documentedRoutes((await startService(t)).anyone);
  const standIn = await createStandIn();
  const request = client(await listen(standIn, { host: '127.0.0.1', port: 0 }));
  t.after(() => standIn.close());

  assert.equal(Object.keys(FIXED_ANSWERS).length, routes.size);
  for (const [route, { responses }] of routes) {
    const { status, body } = await send(request, route, { id: 'any' });
    assert.ok(status in responses, `${route} answered ${status}`);
    if (status !== 204) z.fromJSONSchema(responses[status].content['application/json'].schema).parse(body);
  }
});
