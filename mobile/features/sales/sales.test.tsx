import { aParty, aProduct, stored } from '@/test/builders';
import { fill, launch, open, setNetwork, shown, tap } from '@/test/user';

const paneer = aProduct();
const meena = aParty();
const sale = stored({
  partyId: meena.id,
  date: '2027-01-07',
  mode: 'cash',
  lines: [{ productId: paneer.id, qty: 2, price: 100 }],
  total: 200,
});
const shop = (dairy, ...taps) =>
  open(
    {
      role: 'sales',
      business: { upiId: 'gokul@okbank' },
      products: [paneer],
      customers: [meena],
      ...dairy,
    },
    ...taps,
  );

async function soldOffline() {
  const phone = await shop();
  phone.api.network = 'down';
  await launch(phone);
  await tap('New sale', /^Customer: /, 'Meena', 'Add a product', 'Paneer', 'Credit');
  await fill({ 'Quantity (kg)': '1.5' });
  await tap('Save · ₹150.00');
  return phone;
}

describe('a sale made after a cold start offline', () => {
  test('is sent on reconnect', async () => {
    const phone = await soldOffline();
    await setNetwork(phone, 'up');

    expect(phone.api.all('sales')).toMatchObject([
      { partyId: meena.id, mode: 'credit', total: 150 },
    ]);
  });

  test('has an invoice with the UPI id', async () => {
    const { documents } = await soldOffline();
    await tap('Invoice');

    expect(documents.sharePdf.mock.calls[0][0]).toMatch(/Meena.*₹150.00.*gokul@okbank/s);
  });

  test('lowers the stock that is shown', async () => {
    await soldOffline();
    await tap('Back', 'Products and stock');

    expect(shown('8.5 kg')).toBeOnTheScreen();
  });
});

test('credit needs a customer', async () => {
  await shop({}, 'New sale', 'Add a product', 'Paneer', 'Credit', /^Save/);

  expect(shown(/^Credit needs a name/)).toBeOnTheScreen();
});

test('selling more than the stock warns', async () => {
  await shop({}, 'New sale', 'Add a product', 'Paneer');
  await fill({ 'Quantity (kg)': '12' });

  expect(shown('This takes the stock down to −2 kg.')).toBeOnTheScreen();
});

test('a bad quantity is refused beside its line', async () => {
  await shop({}, 'New sale', 'Add a product', 'Paneer');
  await fill({ 'Quantity (kg)': '0' });
  await tap(/^Save/);

  expect(shown(/^Type a quantity above 0/)).toBeOnTheScreen();
});

test('a sale can be corrected', async () => {
  const { api } = await shop({ sales: [sale] }, 'All sales', 'Meena', 'Edit', 'UPI', /^Save/);

  expect(api.all('sales')).toMatchObject([{ id: sale.id, mode: 'upi' }]);
});

test('a sale can be deleted', async () => {
  await shop({ sales: [sale] }, 'All sales', 'Meena', 'Delete', 'Delete');

  expect(shown('No sales in this period')).toBeOnTheScreen();
});

test.each([
  ['Products and stock', 'Add product', { Name: 'Ghee', Price: '650' }, [], 'Ghee'],
  ['Customers', 'Add customer', { Name: 'Anil' }, [], 'Anil'],
  ['Suppliers', 'Add supplier', { Name: 'Feed mill' }, [], 'Feed mill'],
  ['Purchases', 'Add purchase', { Price: '90' }, ['Add a product', 'Paneer'], 'Paneer 1 kg'],
  [
    'Processing',
    'Add batch',
    { 'Litres of milk used': '6' },
    ['Add a product', 'Paneer'],
    'Paneer 1 kg',
  ],
  ['Routes', 'Add route', { Name: 'Bazaar' }, ['Add a stop', 'Meena'], '1 stop'],
  [
    'Subscriptions',
    'Add subscription',
    {},
    [/^Customer: /, 'Meena', /^Product: /, 'Paneer'],
    'Paneer 1 kg',
  ],
])('%s lists what is added, until it is deleted', async (list, add, fields, taps, listed) => {
  await shop({}, list, add, ...taps);
  await fill(fields);
  await tap(/^Save/);
  expect(shown(listed)).toBeOnTheScreen();

  await tap(listed, 'Delete', 'Delete');
  expect([list, listed].filter(shown)).toEqual([list]);
});

test('stock is set after a count', async () => {
  const { api } = await shop(
    { answers: { 'POST /products/counts': {} } },
    'Products and stock',
    'Paneer',
    'Set stock after a count',
  );
  await fill({ Stock: '7.5' });
  await tap('Done');

  expect(api.sentTo('POST /products/counts')).toMatchObject([{ productId: paneer.id, stock: 7.5 }]);
});
