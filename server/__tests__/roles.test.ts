import assert from 'node:assert/strict';
import { test } from 'node:test';

import { documentedRoutes, goodRequests, send } from './support/routes';
import { startService } from './support/service';

const ROLES = ['anyone', 'rider', 'volunteer', 'moderator'];

for (const role of ROLES) {
  test(`every route, called by ${role === 'anyone' ? 'someone signed out' : `a ${role}`}`, async (t) => {
    const { as, anyone, add } = await startService(t);
    const caller = role === 'anyone' ? anyone : await as(role);
    const rank = ROLES.indexOf(role);
    const requests = goodRequests({
      own: await add({}, rank >= 2 ? caller : undefined),
      others: await add(),
    });
    const documented = await documentedRoutes(anyone);
    assert.deepEqual(Object.keys(requests).sort(), [...documented.keys()].sort());

    for (const [route, [lowest, request]] of Object.entries<any>(requests)) {
      const { status, body } = await send(caller, route, request);
      const refusal = role === 'anyone' ? '401 unauthorized' : '403 forbidden';
      const outcome = status < 300 ? 'allowed' : `${status} ${body.code}`;
      assert.equal(outcome, rank >= ROLES.indexOf(lowest) ? 'allowed' : refusal, route);
      assert.equal(Boolean(documented.get(route).security), lowest !== 'anyone', route);
      if (status < 300) assert.ok(status in documented.get(route).responses, route);
    }
  });
}
