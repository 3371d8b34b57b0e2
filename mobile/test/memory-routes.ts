import { randomInt, randomUUID } from 'node:crypto';
import { totalOfLines } from '@dohani/domain';
import { SYNCED_TABLES, TABLE_OF_KIND } from '@/services/database/records';
import { aBusiness, page } from './builders';

export const refusal = (status, code, details) => ({ refusedWith: status, code, details });

const now = () => new Date().toISOString();

export function coreRoutes(api) {
  const live = (table) => api.all(table).filter((record) => !record.deletedAt);

  function issueTokens(email) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    Object.values(tokens).forEach((token) => api.tokens.set(token, email));
    return tokens;
  }

  function write({ kind, record }) {
    const table = TABLE_OF_KIND[kind];
    const stored = api.find(table, record.id);
    if (stored && stored.updatedAt >= record.updatedAt) return { status: 200, record: stored };
    if (stored?.finalBillNumber)
      return {
        status: 409,
        error: { code: 'entry_in_final_bill', details: { billNumber: stored.finalBillNumber } },
      };
    if (record.milkmanId && !api.find('milkmen', record.milkmanId))
      return { status: 422, error: { code: 'unknown_milkman' } };
    const code = kind === 'milkman' ? (stored?.code ?? api.all(table).length + 1) : undefined;
    return { status: 200, record: api.store(table, { ...record, code }) };
  }

  const changeBusiness = ({ account, body }) => Object.assign(account.business, body);
  const startOf = (chart) =>
    [chart.isDefault, chart.milkType, chart.startDate, chart.startShift].join();

  return {
    'POST /auth/email/request': ({ body }) =>
      api.codes.set(body.email, String(randomInt(100_000, 999_999))) && {},
    'POST /auth/email/verify': ({ body: { email, code } }) => {
      if (api.codes.get(email) !== code) return { ...refusal(401, 'wrong_code'), field: 'code' };
      api.codes.delete(email);
      if (!api.accounts.has(email))
        api.accounts.set(email, {
          userId: randomUUID(),
          email,
          name: null,
          role: null,
          business: null,
        });
      return issueTokens(email);
    },
    'POST /auth/refresh': ({ body }) =>
      api.tokens.has(body.refreshToken)
        ? issueTokens(api.tokens.get(body.refreshToken))
        : refusal(401, 'signed_out'),
    'POST /auth/sign-out': ({ body }) => ({ wasKnown: api.tokens.delete(body.refreshToken) }),
    'GET /me': ({ account }) => account,
    'POST /business': ({ account, body }) =>
      Object.assign(account, { role: 'owner', business: aBusiness(body) }).business,
    'PUT /business': changeBusiness,
    'PUT /business/plan': changeBusiness,
    'PUT /business/clr': changeBusiness,

    'POST /sync': ({ account, body }) =>
      account.business ? { results: body.writes.map(write) } : refusal(403, 'no_business'),
    'GET /sync': ({ account, params: { since = 0, from = '' } }) => {
      if (!account.business) return refusal(403, 'no_business');
      const changed = (table) => [
        table,
        api.all(table, since).filter(({ date = from }) => date >= from),
      ];
      return {
        ...Object.fromEntries(SYNCED_TABLES.map(changed)),
        account,
        clock: api.stamp,
        cursor: api.stamp,
        hasMore: false,
      };
    },
    'PUT /charts/:id': ({ body }) => {
      const rival = live('charts').find((chart) => startOf(chart) === startOf(body));
      if (rival) api.store('charts', { ...rival, isDefault: false });
      return api.store('charts', { ...body, updatedAt: now(), deletedAt: null });
    },

    'PUT /purchases/:id': ({ body }) =>
      api.store('purchases', { ...body, total: totalOfLines(body.lines) }),

    'GET /:table': ({ table }) => page(...live(table)),
    'GET /:table/:id': ({ table, id }) =>
      live(table).find((record) => record.id === id) ?? refusal(404, 'not_found'),
    'POST /:table': ({ table, body }) => api.store(table, { id: randomUUID(), ...body }),
    'PUT /:table/:id': ({ table, id, body }) =>
      api.store(table, { id, deletedAt: null, ...api.find(table, id), ...body }),
    'DELETE /:table/:id': ({ table, id }) =>
      api.store(table, { ...api.find(table, id), deletedAt: now() }),
  };
}
