import { expect, test } from 'vitest';
import { anEmail } from './support/client.js';
import { server, signIn, sql } from './support/server.js';

const request = (email, language) =>
  server.visitor.post('/auth/email/request', { email, language });
const verify = (email, code) => server.visitor.post('/auth/email/verify', { email, code });

async function mailedCode(email = anEmail()) {
  await request(email);
  const code = server.mailbox.codeFor(email);
  return { email, code, wrong: code === '000000' ? '000001' : '000000' };
}

const times = (count, send) => Promise.all(Array.from({ length: count }, send));

test('the mailed code gives a pair of tokens', async () => {
  const { email, code } = await mailedCode();

  expect((await verify(email, code)).body).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
  });
});

test('a code works once, even when sent twice at once', async () => {
  const { email, code } = await mailedCode();

  const replies = await times(2, () => verify(email, code));

  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 401]);
});

test('a code expires after ten minutes', async () => {
  const { email, code } = await mailedCode();
  server.clock.advanceMinutes(10);

  expect((await verify(email, code)).body.code).toBe('wrong_code');
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code answers %i', async (tries, status) => {
  const { email, code, wrong } = await mailedCode();
  await times(tries, () => verify(email, wrong));

  expect((await verify(email, code)).status).toBe(status);
});

test('a resend does not reset the count of failures', async () => {
  const { email, wrong } = await mailedCode();
  await times(10, () => verify(email, wrong));
  const { code } = await mailedCode(email);

  expect((await verify(email, code)).status).toBe(429);
});

test('one client cannot keep guessing across addresses', async () => {
  await times(100, () => verify(anEmail(), '123456'));

  expect((await verify(anEmail(), '123456')).status).toBe(429);
});

test.each([
  [59, 429],
  [60, 200],
])('an eleventh code asked for after %i minutes answers %i', async (minutes, status) => {
  const email = anEmail();
  await times(10, () => request(email));
  server.clock.advanceMinutes(minutes);

  expect((await request(email)).status).toBe(status);
});

test('the answer is the same whether or not the address has an account', async () => {
  const [known, unknown] = [await request((await signIn()).email), await request(anEmail())];

  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('case and stray spaces in an address do not matter', async () => {
  const { email, code } = await mailedCode();

  expect((await verify(` ${email.toUpperCase()} `, code)).status).toBe(200);
});

test('the mail is in the language asked for', async () => {
  const email = anEmail();
  await request(email, 'hi');

  expect(server.mailbox.mailTo(email).text).toContain('दोहनी में साइन इन करने का कोड');
});

test('a code is stored only as a hash', async () => {
  const { email } = await mailedCode();

  expect(await sql('SELECT code_hash FROM email_codes WHERE email = ?', [email])).toEqual([
    { code_hash: expect.stringMatching(/^[0-9a-f]{64}$/) },
  ]);
});

test('a mail that cannot be sent is reported', async () => {
  expect((await request('bounces@example.com')).body.code).toBe('mail_not_sent');
});
