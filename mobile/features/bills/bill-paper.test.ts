import { BILL_LAYOUTS } from '@dohani/domain';
import { createI18n } from '@/i18n/i18n';
import { aBill, aMilkman, anEntry } from '@/test/builders';
import { billPage } from './bill-paper';

const ramesh = aMilkman({ bankAccount: '001234567890', ifsc: 'SBIN0001234' });
const lines = [
  anEntry(ramesh, { date: '2027-01-06' }),
  anEntry(ramesh),
  anEntry(ramesh, { shift: 'PM', milkType: 'buffalo', qtyL: 5, fat: 7, rate: 60 }),
];
const pageIn = async (layout, fields) =>
  billPage((await createI18n('en')).t, aBill(ramesh, { lines, layout, ...fields }), ramesh);

test.each(BILL_LAYOUTS)(
  'layout %i shows the same totals, with the ledger balance under the net',
  async (layout) => {
    expect((await pageIn(layout)).sums.map((sum) => sum.value)).toEqual([
      '25 L',
      '₹1,060.00',
      '−₹20.00',
      '₹0.00',
      '₹1,040.00',
      '−₹100.00',
    ]);
  },
);

test('morning and evening stand side by side', async () => {
  expect((await pageIn(2)).tables[0].rows[1]).toEqual([
    '7 Jan',
    '10',
    '4.0',
    '8.5',
    '₹380.00',
    '5',
    '7.0',
    '8.5',
    '₹300.00',
    '₹680.00',
  ]);
});

test('each milk type has its subtotal', async () => {
  expect((await pageIn(3)).tables.map((table) => [table.caption, table.totals.at(-1)])).toEqual([
    ['Cow', '₹760.00'],
    ['Buffalo', '₹300.00'],
  ]);
});

test('kilos of fat and SNF are at 1.03 kg a litre', async () => {
  expect((await pageIn(4)).tables[0].rows[0]).toEqual(expect.arrayContaining(['0.412', '0.876']));
});

test('the passbook keeps a running amount', async () => {
  expect((await pageIn(5)).tables[0].rows.map((row) => row.at(-1))).toEqual([
    '₹380.00',
    '₹1,060.00',
  ]);
});

test('the voucher has no lines, and a place to sign', async () => {
  expect(await pageIn(6)).toMatchObject({
    tables: [],
    signatures: ["Milkman's signature", 'For the dairy'],
  });
});

test('the bank advice masks the account', async () => {
  expect((await pageIn(7)).facts).toContainEqual({ label: 'Bank account', value: 'XXXXXXXX7890' });
});

test('a cancelled bill is marked', async () => {
  expect((await pageIn(1, { status: 'cancelled' })).mark).toBe('Cancelled');
});
