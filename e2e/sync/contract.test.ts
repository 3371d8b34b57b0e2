import { randomUUID } from 'node:crypto';
import { startScratchServer } from '@dohani/dev/local-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Api } from '@/services/api/api';
import { aChart, aMilkman, anEntry } from '@/test/builders';
import { memoryApi } from '@/test/memory-api';

let server;
beforeAll(async () => {
  server = await startScratchServer();
});
afterAll(() => server?.stop());

const BACKENDS = {
  'the real server': () => ({
    http: { baseURL: server.url, proxy: false },
    codeFor: (email) => server.mailer.codeFor(email),
  }),
  'the in-memory API': (api = memoryApi()) => ({
    http: api.http,
    codeFor: (email) => api.codes.get(email),
  }),
};

const LONG_AGO = { updatedAt: '2026-01-01T00:00:00.000Z' };

describe.each(Object.keys(BACKENDS))('%s', (name) => {
  async function signedIn() {
    const { http, codeFor } = BACKENDS[name]();
    const api = new Api(http, { write() {} }, () => {});
    const open = (url, data) => api.send({ method: 'POST', url, data });
    const email = `${randomUUID()}@example.com`;
    await open('/auth/email/request', { email });
    const answer = { email, code: codeFor(email) };
    const tokens = await open('/auth/email/verify', answer);
    await api.replaceTokens(tokens);
    const ask = (method, url, data, params) => api.request({ method, url, data, params });
    return { open, answer, tokens, ask };
  }

  async function owner() {
    const { ask } = await signedIn();
    await ask('POST', '/business', { name: 'Gokul', phone: '9876543210', state: 'Bihar' });
    const push = async (kind, record) =>
      (await ask('POST', '/sync', { writes: [{ kind, record }] })).results[0];
    return { ask, push, pull: (params) => ask('GET', '/sync', undefined, params) };
  }

  test('takes a code once', async () => {
    const { open, answer } = await signedIn();

    await expect(open('/auth/email/verify', answer)).rejects.toMatchObject({
      status: 401,
      problem: { code: 'wrong_code', field: 'code' },
    });
  });

  test('refuses a refresh token after signing out', async () => {
    const { open, tokens } = await signedIn();
    const fresh = await open('/auth/refresh', tokens);
    await open('/auth/sign-out', fresh);

    await expect(open('/auth/refresh', fresh)).rejects.toMatchObject({ status: 401 });
  });

  test('refuses a pull without a business', async () => {
    const { ask } = await signedIn();

    await expect(ask('GET', '/sync')).rejects.toMatchObject({
      status: 403,
      problem: { code: 'no_business' },
    });
  });

  test('gives the first milkman code 1', async () => {
    const { push } = await owner();

    expect(await push('milkman', aMilkman({ code: null, ...LONG_AGO }))).toMatchObject({
      status: 200,
      record: { code: 1 },
    });
  });

  test('answers a write that is no newer with the stored record', async () => {
    const [{ push }, milkman] = [await owner(), aMilkman(LONG_AGO)];
    await push('milkman', milkman);

    expect((await push('milkman', { ...milkman, name: 'Other' })).record).toEqual(milkman);
  });

  test('refuses an entry for an unknown milkman', async () => {
    const { push } = await owner();

    expect(await push('collection', anEntry(aMilkman(), LONG_AGO))).toMatchObject({
      status: 422,
      error: { code: 'unknown_milkman' },
    });
  });

  test('pulls only what came after the cursor', async () => {
    const [{ push, pull }, milkman] = [await owner(), aMilkman(LONG_AGO)];
    await push('milkman', milkman);
    const { cursor } = await pull();
    const entry = anEntry(milkman, LONG_AGO);
    await push('collection', entry);

    expect(await pull({ since: cursor })).toMatchObject({
      milkmen: [],
      collections: [entry],
      hasMore: false,
      account: { role: 'owner' },
    });
  });

  test('keeps one default chart for a type and start', async () => {
    const { ask, pull } = await owner();
    for (const chart of [aChart({ name: 'Old' }), aChart({ name: 'New' })])
      await ask('PUT', `/charts/${chart.id}`, chart);

    expect((await pull()).charts.filter((chart) => chart.isDefault)).toMatchObject([
      { name: 'New' },
    ]);
  });

  test('pulls a deleted chart as deleted', async () => {
    const [{ ask, pull }, chart] = [await owner(), aChart()];
    await ask('PUT', `/charts/${chart.id}`, chart);
    await ask('DELETE', `/charts/${chart.id}`);

    expect((await pull()).charts).toMatchObject([{ deletedAt: expect.any(String) }]);
  });
});
