import { aMilkman, anEntry } from '@/test/builders';
import { signedInPhone } from '@/test/phone';
import { MIGRATIONS } from './database/migrations';
import { openDatabase } from './database/open-database';
import { Session } from './session';
import { delayAfter } from './sync/schedule';

async function openSession() {
  const phone = signedInPhone();
  const session = await Session.open(phone);
  return { phone, api: phone.api, session, sync: session.sync };
}

test('an expired token causes one refresh, however many requests wait', async () => {
  const { api, session } = await openSession();
  api.tokens.delete('access');

  await Promise.all([1, 2, 3].map(() => session.api.request({ url: '/me' })));

  expect(api.sentTo('POST /auth/refresh')).toHaveLength(1);
});

test('a refresh that fails without being refused signs nobody out', async () => {
  const { api, sync } = await openSession();
  api.tokens.delete('access');
  api.refuse('POST /auth/refresh', 503, 'server_error');
  await sync.run();
  api.restore('POST /auth/refresh');

  expect(await sync.run()).toBeNull();
});

test('an entry waits for its refused milkman, and blocks no other write', async () => {
  const { api, sync } = await openSession();
  const refused = aMilkman();
  await sync.save('milkman', refused);
  await sync.save('collection', anEntry(refused));
  api.refuse('POST /sync', 400, 'bad_request');
  await sync.run();
  api.restore('POST /sync');
  await sync.save('milkman', aMilkman({ name: 'Sita' }));
  await sync.run();
  expect([api.all('milkmen').length, api.all('collections').length]).toEqual([1, 0]);

  await sync.retry({ kind: 'milkman', record: refused });
  expect(api.all('collections')).toHaveLength(1);
});

test('a long queue goes in batches of at most 500', async () => {
  const { api, sync } = await openSession();
  for (let count = 0; count < 501; count++) await sync.save('milkman', aMilkman());

  await sync.run();

  expect(api.sentTo('POST /sync').map(({ writes }) => writes.length)).toEqual([500, 1]);
});

test.each([
  ['a later migration', 'CREATE TABLE later (id)'],
  ['a migration that fails halfway', 'NOT SQL'],
])('unsent writes survive %s', async (_, statement) => {
  const { phone, sync } = await openSession();
  await sync.save('milkman', aMilkman());
  const statements = [
    'ALTER TABLE outbox RENAME TO moving',
    statement,
    'ALTER TABLE moving RENAME TO outbox',
  ];
  await openDatabase(await phone.openSqlite(), [...MIGRATIONS, { version: 99, statements }]).catch(
    () => {},
  );

  await (await Session.open(phone)).sync.run();

  expect(phone.api.all('milkmen')).toHaveLength(1);
});

test('retries back off to a minute at most', () => {
  expect([1, 2, 3, 10].map((failures) => delayAfter(failures, 1))).toEqual([
    2000, 4000, 8000, 60_000,
  ]);
});

test('jitter can halve a delay', () => {
  expect(delayAfter(1, 0)).toBe(1000);
});
