import { createHash, randomUUID } from 'node:crypto';
import { Signal } from '@/services/signal';
import { aBusiness, page } from './builders';
import { fakeThermalPrinting } from './fake-printer';
import { memoryApi } from './memory-api';
import { memoryDevice } from './memory-device';

export function newPhone(api = memoryApi()) {
  const networkChanges = new Signal();
  return Object.assign(memoryDevice(api.http), {
    api,
    networkChanges,
    newId: randomUUID,
    sha256: async (text) => createHash('sha256').update(text).digest('hex'),
    onNetworkChange: (listener) => networkChanges.listen(listener),
    files: { pickChart: jest.fn(), shareCsv: jest.fn(async () => {}) },
    pickLogo: jest.fn(),
    documents: { sharePdf: jest.fn(async () => {}), print: jest.fn(async () => {}) },
    thermal: fakeThermalPrinting(),
    passkeys: { signIn: jest.fn(), add: jest.fn(async () => {}) },
    biometrics: { isAvailable: jest.fn(async () => false), confirm: jest.fn(async () => false) },
  });
}

export const EMAIL = 'sunita@example.com';

const QUIET_ANSWERS = {
  'GET /re-rating/count': { entries: 0 },
  'GET /bills/check': { earlier: { entries: 0, from: null }, toReRate: 0 },
  'GET /milkmen/:id/ledger': { billed: 0, paid: 0, balance: 0, lines: [] },
  'GET /reports/expenses': page(),
};

/** A phone that is signed in. Any other key is a table of records on the server. */
export function signedInPhone({
  role = 'owner',
  business,
  settings,
  answers = {},
  ...tables
} = {}) {
  const phone = newPhone();
  const { api } = phone;
  api.accounts.set(EMAIL, {
    userId: randomUUID(),
    email: EMAIL,
    name: 'Sunita',
    role,
    business: role && aBusiness(business),
  });
  api.tokens.set('access', EMAIL).set('refresh', EMAIL);
  for (const [table, records] of Object.entries(tables))
    records.forEach((record) => api.store(table, record));
  for (const [route, body] of Object.entries({ ...QUIET_ANSWERS, ...answers }))
    api.answer(route, body);

  phone.tokens.write({ accessToken: 'access', refreshToken: 'refresh' });
  phone.preferences.setItem('settings', JSON.stringify({ language: 'en', ...settings }));
  return phone;
}
