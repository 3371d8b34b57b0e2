import { entryValues } from '@dohani/domain';
import { aChart, aMilkman, anEntry, page } from '@/test/builders';
import { keys, labelled, open, pickDay, setNetwork, shown, tap } from '@/test/user';

const ramesh = aMilkman();
const sita = aMilkman({ code: 2, name: '=Sita' });
const entry = anEntry(ramesh, { rate: 36 });
const register = (collections, ...taps) =>
  open({ milkmen: [ramesh, sita], charts: [aChart()], collections }, 'Register', ...taps);

test('totals are weighted by litres', async () => {
  await register([anEntry(ramesh, { qtyL: 6 }), anEntry(sita, { qtyL: 4, fat: 4.5 })]);

  expect(shown('4.2')).toBeOnTheScreen();
});

test.each([
  ['shift', { shift: 'PM' }, ['Shift', 'Evening']],
  ['milkman', {}, ['Milkman', '=Sita']],
  ['typed rates', { rateOverridden: true }, ['Show', 'Typed rates']],
  ['corrected entries', { corrected: true }, ['Show', 'Corrected']],
  ['the last cycle', { date: '2026-12-31' }, ['7 Jan 2027', 'Last 10-day cycle']],
])('filters by %s', async (_, fields, taps) => {
  await register([entry, anEntry(sita, fields)], ...taps);

  expect(shown('1 entry')).toBeOnTheScreen();
  expect(shown('Ramesh')).toBeNull();
});

describe('a period from before the first pull', () => {
  async function askForLastYear(network) {
    const phone = await register([anEntry(sita, { date: '2026-03-05' })], '7 Jan 2027');
    phone.api.network = network;
    await pickDay('From', '2026-03-01');
    await tap('Done');
  }

  test('is loaded from the server', async () => {
    await askForLastYear('up');

    expect(shown('5 Mar · Morning')).toBeOnTheScreen();
  });

  test('is said to be missing when offline', async () => {
    await askForLastYear('down');

    expect(shown(/Older records are not on this device/)).toBeOnTheScreen();
  });
});

test('correcting litres offline keeps the rate, and is sent later', async () => {
  const phone = await register([entry], 'Ramesh');
  await setNetwork(phone, 'down');
  await keys('12>');
  await setNetwork(phone, 'up');

  expect(phone.api.all('collections')).toMatchObject([
    { id: entry.id, qtyL: 12, rate: 36, amount: 432 },
  ]);
});

test('saving an unchanged entry writes nothing', async () => {
  const { api } = await register([entry], 'Ramesh', 'Save');

  expect(api.sentTo('POST /sync')).toEqual([]);
});

test('an open correction takes up another phone’s change', async () => {
  const phone = await register([entry], 'Ramesh');
  phone.api.store('collections', { ...entry, fat: 4.2, updatedAt: '2027-01-07T01:30:00.000Z' });
  await setNetwork(phone, 'up');
  await keys('12>');

  expect(phone.api.all('collections')).toMatchObject([{ qtyL: 12, fat: 4.2 }]);
});

test('leaving a half-made correction asks first', async () => {
  await register([entry], 'Ramesh', '9', 'Back');

  expect(shown('Leave without saving?')).toBeOnTheScreen();
});

test('a deleted entry leaves the register', async () => {
  await register([entry], 'Ramesh', 'Delete', 'Delete');

  expect(shown('No entries here')).toBeOnTheScreen();
});

test('an entry in a final bill is read-only and names the bill', async () => {
  await register([{ ...entry, finalBillNumber: '2026-27/0004' }], 'Ramesh');

  expect(shown(/final bill 2026-27\/0004/)).toBeOnTheScreen();
  expect([labelled('Save'), labelled('Delete')]).toEqual([null, null]);
});

test('the history shows who changed what', async () => {
  const phone = await register([entry], 'Ramesh');
  const before = entryValues(entry);
  phone.api.answer(
    'GET /collections/:id/history',
    page({
      action: 'corrected',
      by: 'Mahesh',
      at: entry.updatedAt,
      before,
      after: { ...before, qtyL: 12 },
    }),
  );
  await tap('History');

  expect(['Corrected by Mahesh', '10 L → 12 L'].map(shown)).not.toContain(null);
});

test('the owner can find deleted entries', async () => {
  const phone = await register([]);
  phone.api.answer('GET /collections', page({ ...entry, deletedAt: entry.updatedAt }));
  await tap('Options', 'Deleted entries');

  expect(shown('Ramesh')).toBeOnTheScreen();
});

test('the export keeps a name that looks like a formula as text', async () => {
  const phone = await register([anEntry(sita)], 'Options', 'Export CSV');

  expect(phone.files.shareCsv.mock.calls[0][1]).toMatch(
    /^\ufeffDate,.*\r\n2027-01-07,Morning,2,'=Sita,Cow,10,4.0,8.5,29.2,38.00,380.00,,,\r\n$/,
  );
});
