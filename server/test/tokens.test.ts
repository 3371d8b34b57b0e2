import { describe, expect, test } from 'vitest';
import { server, signIn, sql } from './support/server.js';

const refresh = ({ refreshToken }) => server.visitor.post('/auth/refresh', { refreshToken });
const successorOf = async (tokens) => (await refresh(tokens).expect(200)).body;

test('an access token lasts fifteen minutes', async () => {
  const user = await signIn();
  server.clock.advanceMinutes(15);

  expect((await user.get('/me')).status).toBe(401);
});

test('a refresh gives a new refresh token', async () => {
  const first = await signIn();

  expect((await successorOf(first)).refreshToken).not.toBe(first.refreshToken);
});

test('a refresh whose answer was lost can be sent again', async () => {
  const first = await signIn();
  await successorOf(first);

  expect((await refresh(await successorOf(first))).status).toBe(200);
});

test('a late copy of a refresh does not spoil the token already received', async () => {
  const first = await signIn();
  const second = await successorOf(first);
  await successorOf(first);

  expect((await refresh(second)).status).toBe(200);
});

test('a token older than the last one used ends the sign-in', async () => {
  const first = await signIn();
  const third = await successorOf(await successorOf(first));
  await refresh(first).expect(401);

  expect((await refresh(third)).status).toBe(401);
});

test('signing out ends both tokens', async () => {
  const user = await signIn();
  await server.visitor.post('/auth/sign-out', { refreshToken: user.refreshToken });

  expect([(await refresh(user)).status, (await user.get('/me')).status]).toEqual([401, 401]);
});

test('a refresh token is not stored as it is', async () => {
  const { refreshToken } = await signIn();

  expect(JSON.stringify(await sql('SELECT * FROM refresh_tokens'))).not.toContain(refreshToken);
});

describe('a browser', () => {
  const browserRefresh = async () => refresh(await signIn()).set('x-refresh-cookie', '1');
  const withCookie = (reply) =>
    server.visitor.post('/auth/refresh').set('cookie', reply.headers['set-cookie']);

  test('gets its refresh token only as an HttpOnly cookie', async () => {
    const reply = await browserRefresh();

    expect(reply.body.refreshToken).toBeUndefined();
    expect(reply.headers['set-cookie'][0]).toMatch(/HttpOnly; Secure; SameSite=Strict/);
  });

  test('refreshes with the cookie', async () => {
    expect((await withCookie(await browserRefresh()).set('x-refresh-cookie', '1')).status).toBe(
      200,
    );
  });

  test('cannot spend the cookie without our header', async () => {
    expect((await withCookie(await browserRefresh())).status).toBe(401);
  });
});
