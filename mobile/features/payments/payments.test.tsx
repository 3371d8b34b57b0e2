import { aMilkman, aParty, page, stored } from '@/test/builders';
import { fill, open, shown, tap } from '@/test/user';

const milkmen = ['Ramesh', 'Sita', 'Mohan'].map((name, index) =>
  aMilkman({ name, code: index + 1 }),
);
const [ramesh, sita] = milkmen;
const party = aParty();
const answers = {
  'GET /balances': page(
    ...[500, 300, -40].map((balance, index) => ({ milkmanId: milkmen[index].id, balance })),
  ),
  'GET /milkmen/:id/ledger': {
    billed: 980,
    paid: 480,
    balance: 500,
    opening: 120,
    closing: 500,
    lines: [
      stored({
        kind: 'bill',
        number: '2026-27/0001',
        date: '2026-12-31',
        amount: 380,
        balance: 500,
      }),
    ],
  },
  'POST /payments/bulk': page(),
  'POST /payments/:id/void': {},
};
const accountant = (...taps) =>
  open(
    { role: 'accountant', milkmen, customers: [party], suppliers: [party], answers },
    'More',
    ...taps,
  );

test.each([
  ['milkman', ramesh, ['Payments', 'Milkman payments', 'Pay a milkman', /^Milkman: /]],
  ['supplier', party, ['Payments', 'Supplier payments', 'Pay a supplier', /^Supplier: /]],
  ['customer', party, ['Accounts', 'Customer receipts', 'Add receipt', /^Customer: /]],
])('a %s’s payment is recorded', async (partyType, { id, name }, taps) => {
  const { api } = await accountant(...taps, name, 'UPI');
  await fill({ Amount: '1,250.50' });
  await tap('Save');

  expect(api.all('payments')).toMatchObject([
    { partyType, partyId: id, amount: 1250.5, mode: 'upi', date: '2027-01-07' },
  ]);
});

test('a payment is voided with a reason', async () => {
  const { api } = await accountant('Payments');
  api.store(
    'payments',
    stored({ partyId: ramesh.id, amount: 100, mode: 'cash', date: '2027-01-07' }),
  );
  await tap('Milkman payments', 'Ramesh');
  await fill({ Reason: 'Wrong milkman' });
  await tap('Void this payment');

  expect(api.sentTo('POST /payments/:id/void')).toEqual([{ reason: 'Wrong milkman' }]);
});

describe('a bulk payment', () => {
  test('pays the ticked amounts, and carries the balances that were shown', async () => {
    const { api } = await accountant('Payments', 'Bulk payment', '1 Ramesh');
    await fill({ 'Amount: Sita': '250' });
    await tap('Pay ₹250.00 to 1 milkman', 'Pay');

    expect(api.sentTo('POST /payments/bulk')).toMatchObject([
      { payments: [{ partyId: sita.id, amount: 250, balance: 300 }] },
    ]);
  });

  test('is retried with the same ids', async () => {
    const { api } = await accountant('Payments', 'Bulk payment');
    api.refuse('POST /payments/bulk', 500, 'server_error');
    await tap(/^Pay ₹800.00/, 'Pay', /^Pay ₹800.00/, 'Pay');

    const [first, second] = api.sentTo('POST /payments/bulk');
    expect(second).toEqual(first);
  });
});

test('the ledgers mark an advance', async () => {
  await accountant('Payments', 'Ledgers');

  expect(['−₹40.00', 'advance'].map(shown)).not.toContain(null);
});

test('a ledger shows what was billed and paid', async () => {
  await accountant('Payments', 'Ledgers', 'Ramesh');

  expect(['₹980.00', '₹480.00', '₹500.00'].map(shown)).not.toContain(null);
});

test('a statement has its opening and closing balance', async () => {
  const { documents } = await accountant(
    'Payments',
    'Ledgers',
    'Ramesh',
    'Statement',
    'Last 10-day cycle',
  );

  expect(documents.sharePdf.mock.calls[0][0]).toMatch(
    /Opening balance.*₹120.00.*Closing balance.*₹500.00/s,
  );
});
