import { aParty, aProduct, page, stored } from '@/test/builders';
import { open, shown } from '@/test/user';

const paneer = aProduct();
const customers = [aParty(), aParty({ name: 'Anil' })];
const [meena, anil] = customers;
const shop = (dairy, ...taps) =>
  open({ role: 'sales', products: [paneer], customers, ...dairy }, ...taps);

test('a route’s order can be changed', async () => {
  const routes = [stored({ name: 'Bazaar', stopOrder: [meena.id, anil.id] })];
  const { api } = await shop({ routes }, 'Routes', 'Bazaar', 'Move Anil earlier', 'Save');

  expect(api.all('routes')).toMatchObject([{ stopOrder: [anil.id, meena.id] }]);
});

test('a subscription can be paused', async () => {
  const subscriptions = [
    stored({
      customerId: meena.id,
      productId: paneer.id,
      qty: 1,
      frequency: 'daily',
      startDate: '2027-01-01',
      paused: false,
    }),
  ];
  await shop({ subscriptions }, 'Subscriptions', 'Meena', 'Paused', 'Save');

  expect(['Daily', 'Paused'].filter(shown)).toEqual(['Paused']);
});

test('an unticked stop is left out of the recorded sales', async () => {
  const stops = customers.map(({ id, name }) => ({
    subscriptionId: name,
    saleId: id,
    customerId: id,
    productId: paneer.id,
    qty: 1,
    price: 100,
    status: 'due',
  }));
  const answers = { 'GET /deliveries': page(...stops), 'POST /deliveries': page() };
  const { api } = await shop({ answers }, 'Delivery list', 'Meena', 'Record 1 credit sale');

  expect(api.sentTo('POST /deliveries')).toEqual([
    { date: '2027-01-07', subscriptionIds: ['Anil'], skippedIds: ['Meena'] },
  ]);
});
