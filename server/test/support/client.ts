import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

export const anEmail = () => `${randomUUID()}@example.com`;

export function clientOf(url, headers = {}) {
  const call = (method) => (path, body) => supertest(url)[method](path).set(headers).send(body);
  return { get: call('get'), post: call('post'), put: call('put'), delete: call('delete') };
}

const bearer = (accessToken) => ({ authorization: `Bearer ${accessToken}` });

export async function signInAt({ url, mailbox }, email = anEmail()) {
  await clientOf(url).post('/auth/email/request', { email }).expect(200);
  const { body: tokens } = await clientOf(url)
    .post('/auth/email/verify', { email, code: mailbox.codeFor(email) })
    .expect(200);
  return { ...clientOf(url, bearer(tokens.accessToken)), ...tokens, email };
}
