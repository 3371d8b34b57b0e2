import { expect, test, vi } from 'vitest';
import { signInAt } from './support/client.js';
import { aMilkman, anEntry, dairyWithMilkman, pushed, saved } from './support/dairy.js';
import { spawnProduction, startProduction } from './support/production-server.js';
import { server, sql } from './support/server.js';

test.each([
  [{ TOKEN_SECRET: undefined }, /^TOKEN_SECRET is missing\.\n$/],
  [{ TOKEN_SECRET: 'short' }, /^TOKEN_SECRET must have at least 32 characters\.\n$/],
  [{ DATABASE_URL: undefined }, /^DATABASE_URL is missing\.\n$/],
  [{ PUBLIC_URL: 'http://dairy.example' }, /^PUBLIC_URL must be an https address.*\n$/],
  [
    { DATABASE_URL: 'mysql://root@localhost/dohani?socketPath=/no/such/socket' },
    /^Cannot reach the MySQL database.*\n$/,
  ],
])('with %o the server stops with one sentence', async (settings, sentence) => {
  const running = await spawnProduction(settings);

  const [exitCode] = await running.exit;

  expect([exitCode, running.output]).toEqual([1, expect.stringMatching(sentence)]);
});

test('answers carry security headers and are never cached', async () => {
  expect((await server.visitor.get('/health')).headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age'),
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('the log holds no code, token or account number, even after a database error', async () => {
  const running = await startProduction();
  const owner = await signInAt(running);
  await owner.post('/business', { name: 'Gokul', phone: '9876543210', state: 'Bihar' });
  await sql("ALTER TABLE milkmen ADD CONSTRAINT no_bhola CHECK (name <> 'Bhola')");
  await owner
    .post('/milkmen', aMilkman({ name: 'Bhola', bankAccount: '000111222333' }))
    .expect(500);
  await vi.waitFor(() => expect(running.output).toContain('"statusCode":500'));

  const secrets = [
    `\\b${server.mailbox.codeFor(owner.email)}\\b`,
    owner.accessToken,
    owner.refreshToken,
    '000111222333',
  ];
  expect(running.output).not.toMatch(new RegExp(secrets.join('|')));
});

test('a server killed in mid-batch keeps all that it acknowledged', async () => {
  const { owner, milkman } = await dairyWithMilkman();
  const running = await startProduction();
  const phone = await signInAt(running, owner.email);
  const acknowledged = [];
  async function pushBatch() {
    const results = await pushed(
      phone,
      'collection',
      Array.from({ length: 200 }, () => anEntry(milkman)),
    );
    acknowledged.push(...results.map((result) => result.record.id));
    if (acknowledged.length === 600) running.child.kill('SIGKILL');
  }

  await Promise.allSettled(Array.from({ length: 20 }, pushBatch));

  expect(acknowledged.length).toBeGreaterThanOrEqual(600);
  expect(await sql('SELECT id FROM collections WHERE id IN (?)', [acknowledged])).toHaveLength(
    acknowledged.length,
  );
});

test('the server carries on after MySQL drops all its connections', async () => {
  const { owner } = await dairyWithMilkman();
  const connections = await sql(
    'SELECT id AS id FROM information_schema.processlist WHERE db = DATABASE() AND id <> CONNECTION_ID()',
  );
  for (const { id } of connections) await sql('KILL ?', [id]);

  const milkman = await vi.waitFor(() => saved(owner, 'milkmen', aMilkman()), 10_000);

  expect(milkman.code).toBe(2);
});
