import { aMilkman, page } from '@/test/builders';
import { fill, open, shown, tap } from '@/test/user';

const accountant = (dairy, ...taps) => open({ role: 'accountant', ...dairy }, 'More', ...taps);

test('an expense is recorded under its category', async () => {
  const { api } = await accountant({}, 'Accounts', 'Expenses', 'Add expense', 'Transport');
  await fill({ Amount: '450' });
  await tap('Save');

  expect(api.all('expenses')).toMatchObject([
    { category: 'Transport', amount: 450, date: '2027-01-07' },
  ]);
});

test('a usual category is the same one in Hindi', async () => {
  const { api } = await accountant({}, 'हिंदी', 'हिसाब', 'खर्च', 'खर्च जोड़ें');
  await fill({ राशि: '450', मद: 'मज़दूरी' });
  await tap('सेव करें');

  expect(api.all('expenses')).toMatchObject([{ category: 'Wages' }]);
});

describe('party dues', () => {
  const due = {
    partyId: 'meena',
    kind: 'customer',
    name: 'Meena',
    due: 250,
    lastReminder: { status: 'queued', sentAt: '2027-01-06T04:30:00.000Z' },
  };
  const answers = {
    'GET /dues': page(due),
    'POST /reminders/sms': { status: 'failed', failure: 'sms_not_set_up' },
  };
  const dues = (plan, ...taps) =>
    accountant({ business: { plan }, answers }, 'Accounts', 'Party dues', ...taps);

  test('show the state of the last reminder', async () => {
    await dues('pro');

    expect(shown('SMS queued · 6 Jan 2027, 10:00')).toBeOnTheScreen();
  });

  test('send a reminder for the due that is shown', async () => {
    const { api } = await dues('pro', 'Send SMS');

    expect(api.sentTo('POST /reminders/sms')).toEqual([
      { partyId: 'meena', dueAmount: 250, language: 'en' },
    ]);
  });

  test('say why a reminder failed', async () => {
    await dues('pro', 'Send SMS');

    expect(shown('This server has no SMS gateway set up.')).toBeOnTheScreen();
  });

  test('show an upgrade notice on Basic', async () => {
    await dues('basic');

    expect(shown(/need the Pro plan/)).toBeOnTheScreen();
  });
});

test('the sales report splits cash, digital and credit', async () => {
  const split = { cash: 100, digital: 0, credit: 200, total: 300 };
  await accountant(
    { answers: { 'GET /reports/sales': { ...split, days: [{ date: '2027-01-05', ...split }] } } },
    'Reports',
    'Sales report',
  );

  expect(shown('Cash ₹100.00 · Digital ₹0.00 · Credit ₹200.00')).toBeOnTheScreen();
});

test.each([
  ['By day', '5 Jan 2027'],
  ['By milkman', 'Ramesh'],
])('the collection summary lists %s', async (grouping, row) => {
  const ramesh = aMilkman();
  const milk = { entries: 2, litres: 10, averageFat: 4.2, averageSnf: 8.5, amount: 388 };
  const report = {
    ...milk,
    days: [{ date: '2027-01-05', ...milk }],
    milkmen: [{ milkmanId: ramesh.id, ...milk }],
  };
  await accountant(
    { milkmen: [ramesh], answers: { 'GET /reports/collections': report } },
    'Reports',
    'Collection summary',
    grouping,
  );

  expect(shown(row)).toBeOnTheScreen();
});
