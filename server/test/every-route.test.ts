import { can } from '@dohani/domain';
import { describe, expect, test } from 'vitest';
import { newOwner, read, teammateOf } from './support/dairy.js';
import { everyRoute, fullDairy, requestFor, SECRET, send } from './support/every-route.js';
import { server, signIn, sql } from './support/server.js';

/** The routes whose answer to an empty request is not the given status. */
async function routesNotAnswering(status, user, routes) {
  const replies = await Promise.all(routes.map(({ method, path }) => user[method](path)));
  return routes.filter((_, index) => replies[index].status !== status).map((route) => route.name);
}

const routesForMembers = async () =>
  (await everyRoute()).filter(({ permission }) => !['anyone', 'signedIn'].includes(permission));

test('every route is in OpenAPI and declares a permission', async () => {
  const routes = await everyRoute();

  expect(routes.length).toBeGreaterThan(100);
  expect(routes.filter((route) => !route.permission)).toEqual([]);
});

test('only health and sign-in are open without a token', async () => {
  const closed = (await everyRoute()).filter(
    ({ path }) => path !== '/health' && !path.startsWith('/auth/'),
  );

  expect(await routesNotAnswering(401, server.visitor, closed)).toEqual([]);
});

test('a user without a business is refused by every route of a business', async () => {
  expect(await routesNotAnswering(403, await signIn(), await routesForMembers())).toEqual([]);
});

describe.each([
  ['collector', 'business charts collections milkmen sync'],
  [
    'accountant',
    'balances bills business customers dues expenses milkmen payments reminders reports suppliers sync',
  ],
  [
    'sales',
    'business customers deliveries processing products purchases routes sales subscriptions suppliers sync',
  ],
])('the %s role', (role, areas) => {
  test('is refused by every route that it lacks the permission for', async () => {
    const forbidden = (await routesForMembers()).filter(({ permission }) => !can(role, permission));

    expect(
      await routesNotAnswering(403, await teammateOf(await newOwner(), role), forbidden),
    ).toEqual([]);
  });

  test('has permissions only in its own areas', async () => {
    const allowed = (await routesForMembers()).filter(({ permission }) => can(role, permission));

    expect([...new Set(allowed.map(({ path }) => path.split('/')[1]))].sort().join(' ')).toBe(
      areas,
    );
  });
});

describe('with another business’s ids in the path, query and body', () => {
  async function rowsOf(businessId) {
    const tables = await sql(
      "SELECT table_name AS name FROM information_schema.columns WHERE table_schema = DATABASE() AND column_name = 'business_id' ORDER BY 1",
    );
    const rows = tables.map(({ name }) =>
      sql('SELECT * FROM ?? WHERE business_id = ?', [name, businessId]),
    );
    return Promise.all([sql('SELECT * FROM businesses WHERE id = ?', [businessId]), ...rows]);
  }

  async function callAll(routes, records) {
    const stranger = await newOwner();
    await stranger.put('/business/plan', { plan: 'pro' });
    const replies = [];
    for (const route of routes) {
      const { status, text } = await send(stranger, route, requestFor(route, records));
      // A 400 would mean that the request never got as far as the data.
      expect([400, 500], `${route.name}: ${text}`).not.toContain(status);
      replies.push(text);
    }
    return replies.join();
  }

  const closedRoutes = async () =>
    (await everyRoute()).filter(({ permission }) => permission !== 'anyone');

  test('no route changes anything', async () => {
    const { owner, records } = await fullDairy();
    const { id } = await read(owner, '/business');
    const before = await rowsOf(id);

    await callAll(await closedRoutes(), records);

    expect(await rowsOf(id)).toEqual(before);
  });

  test('no route answers with its text', async () => {
    expect(await callAll(await closedRoutes(), (await fullDairy()).records)).not.toContain(SECRET);
  });

  test('no read finds any of its records', async () => {
    const { records } = await fullDairy();
    const reads = (await closedRoutes()).filter(
      ({ method, path }) => method === 'get' || path === '/bills/details',
    );

    expect(await callAll(reads, records)).not.toMatch(
      new RegExp(
        Object.values(records)
          .map(({ id }) => id)
          .join('|'),
      ),
    );
  });
});

describe('malformed input', () => {
  const ODD_VALUES = [
    null,
    '',
    'x'.repeat(600),
    -1e308,
    true,
    [],
    [null],
    [{}],
    'सिंह\u0000\ud83d',
    { toString: 1 },
  ];

  async function eachField(visit) {
    const { owner, records } = await fullDairy();
    for (const route of await everyRoute()) {
      const request = requestFor(route, records);
      for (const field of Object.keys(route.body?.properties ?? {})) {
        if (field === 'id' && route.path.includes(':id')) continue;
        await visit(route, field, (value) =>
          send(owner, route, { ...request, body: { ...request.body, [field]: value } }),
        );
      }
      for (const field of route.query) {
        await visit(route, field, (value) =>
          send(owner, route, {
            ...request,
            query: { ...request.query, [field]: JSON.stringify(value) },
          }),
        );
      }
    }
  }

  test('in any field of a business’s routes gets a 400 that names the field', () =>
    eachField(async (route, field, sendWith) => {
      if (route.permission === 'anyone') return;
      expect(await sendWith({ not: 'this' }), route.name).toMatchObject({
        status: 400,
        body: { field },
      });
    }));

  test('never gets a 500', () =>
    eachField(async (route, field, sendWith) => {
      for (const { status } of await Promise.all(ODD_VALUES.map(sendWith)))
        expect(status, `${route.name} ${field}`).toBeLessThan(500);
    }));

  test.each([
    ['{"email":', 400, 'bad_request'],
    [JSON.stringify({ email: 'x'.repeat(2_100_000) }), 413, 'body_too_large'],
  ])('as a whole body is refused by name (%#)', async (body, status, code) => {
    const reply = await server.visitor.post('/auth/email/request').type('json').send(body);

    expect(reply).toMatchObject({ status, body: { code } });
  });
});
