import { describe, expect, test } from 'vitest';
import { corrected, pushed, read, saved, synced, teammateOf } from './support/dairy.js';
import { aPayment } from './support/money.js';
import { aSubscription, aTrade, newShop, withId } from './support/shop.js';

const withQty = (trade, qty) => corrected(synced(trade), { lines: [{ ...trade.lines[0], qty }] });

describe.each([
  ['sent twice', (owner, path, trade) => saved(owner, path, trade), 2],
  ['corrected', (owner, path, trade) => saved(owner, path, withQty(trade, 0.25)), 0.25],
  ['deleted', (owner, path, trade) => owner.delete(`/${path}/${trade.id}`), 0],
])('stock and dues add up', (what, act, qty) => {
  test(`after a sale is ${what}`, async () => {
    const { owner, product, customer, stock, dueOf } = await newShop();
    await act(owner, 'sales', await saved(owner, 'sales', aTrade(product, customer)));

    expect([await stock(), await dueOf(customer)]).toEqual([10 - qty, qty * 100]);
  });

  test(`after a purchase is ${what}`, async () => {
    const { owner, product, stock, dueOf } = await newShop();
    const supplier = await saved(owner, 'suppliers', withId({ name: 'Feed mill' }));
    await act(owner, 'purchases', await saved(owner, 'purchases', aTrade(product, supplier)));

    expect([await stock(), await dueOf(supplier)]).toEqual([10 + qty, qty * 100]);
  });
});

test('two versions of a sale in one push move the stock once', async () => {
  const { owner, product, customer, stock } = await newShop();
  const sale = aTrade(product, customer);
  await pushed(owner, 'sale', [sale, withQty(sale, 12)]);

  expect(await stock()).toBe(-2);
});

test('stock follows a processing batch that is corrected', async () => {
  const { owner, product, stock } = await newShop();
  const batch = await saved(
    owner,
    'processing',
    withId({ date: '2027-01-05', milkInL: 50, outputs: [{ productId: product.id, qty: 8 }] }),
  );
  await saved(owner, 'processing', { ...batch, outputs: [{ productId: product.id, qty: 9 }] });

  expect(await stock()).toBe(19);
});

test('a count sets the stock, and sending it again undoes no later sale', async () => {
  const { owner, product, customer, stock } = await newShop();
  const count = withId({ productId: product.id, stock: 7 });
  await owner.post('/products/counts', count);
  await saved(owner, 'sales', aTrade(product, customer, { date: '2027-01-07' }));
  await owner.post('/products/counts', count).expect(201);

  expect(await stock()).toBe(5);
});

test('a sale that arrives after a later day’s count is not taken from the stock again', async () => {
  const { owner, product, customer, stock } = await newShop();
  await owner.post('/products/counts', withId({ productId: product.id, stock: 8 }));
  await saved(owner, 'sales', aTrade(product, customer, { date: '2027-01-05' }));

  expect(await stock()).toBe(8);
});

test('changing a price leaves the stock alone', async () => {
  const { owner, product, customer } = await newShop();
  await saved(owner, 'sales', aTrade(product, customer));

  expect((await saved(owner, 'products', { ...product, price: 110 })).stock).toBe(8);
});

test.each([
  ['credit_needs_party', (product) => aTrade(product, null)],
  [
    'too_many_lines',
    (product) =>
      aTrade(product, null, {
        mode: 'cash',
        lines: Array(101).fill({ productId: product.id, qty: 1, price: 1 }),
      }),
  ],
])('a sale is refused as %s', async (code, saleOf) => {
  const { owner, product } = await newShop();

  expect((await owner.post('/sales', saleOf(product))).body.code).toBe(code);
});

describe.each([
  ['product', 'products'],
  ['customer', 'customers'],
])('a %s', (kind, path) => {
  test('with history is deactivated, not deleted', async () => {
    const shop = await newShop();
    await saved(shop.owner, 'sales', aTrade(shop.product, shop.customer));
    await shop.owner.delete(`/${path}/${shop[kind].id}`);

    expect((await read(shop.owner, `/${path}`)).items).toMatchObject([{ active: false }]);
  });

  test('that was deleted comes back, inactive, for a sale made offline', async () => {
    const shop = await newShop();
    await shop.owner.delete(`/${path}/${shop[kind].id}`);
    await shop.owner.get(`/${path}/${shop[kind].id}`).expect(404);
    await saved(shop.owner, 'sales', aTrade(shop.product, shop.customer));

    expect((await read(shop.owner, `/${path}`)).items).toMatchObject([{ active: false }]);
  });
});

test('a due is the opening balance plus credit sales less receipts', async () => {
  const { owner, product, customer, dueOf } = await newShop({ openingBalance: 50.5 });
  await pushed(owner, 'sale', [
    aTrade(product, customer),
    aTrade(product, customer, { mode: 'upi' }),
  ]);
  await saved(owner, 'payments', aPayment(customer, { partyType: 'customer' }));

  expect(await dueOf(customer)).toBe(150.5);
});

test('a collector’s pull holds no sales, products or customers', async () => {
  const { owner, product, customer } = await newShop();
  await saved(owner, 'sales', aTrade(product, customer));

  expect(await read(await teammateOf(owner, 'collector'), '/sync')).toMatchObject({
    sales: [],
    products: [],
    customers: [],
  });
});

describe('a delivery list', () => {
  async function routeOfTwo() {
    const { owner, product, customer } = await newShop();
    const first = await saved(owner, 'customers', withId({ name: 'Zoya' }));
    const route = await saved(
      owner,
      'routes',
      withId({ name: 'Bazaar', stopOrder: [first.id, customer.id] }),
    );
    const subscriptionIds = [];
    for (const stop of [first, customer])
      subscriptionIds.push((await saved(owner, 'subscriptions', aSubscription(stop, product))).id);
    const list = async () =>
      (await read(owner, `/deliveries?date=2027-01-05&routeId=${route.id}`)).items;
    const record = (ids, skippedIds) =>
      owner
        .post('/deliveries', { date: '2027-01-05', subscriptionIds: ids, skippedIds })
        .expect(201);
    return { owner, first, subscriptionIds, list, record };
  }

  test('keeps the route’s order, also after a customer is edited', async () => {
    const { owner, first, subscriptionIds, list } = await routeOfTwo();
    await saved(owner, 'customers', {
      ...(await read(owner, `/customers/${first.id}`)),
      name: 'Zoya Khan',
    });

    expect((await list()).map((stop) => stop.subscriptionId)).toEqual(subscriptionIds);
  });

  test('remembers an unticked stop, so that it is not charged later', async () => {
    const { subscriptionIds, list, record } = await routeOfTwo();
    await record([subscriptionIds[0]], [subscriptionIds[1]]);
    await record(subscriptionIds);

    expect((await list()).map((stop) => stop.status)).toEqual(['recorded', 'skipped']);
  });

  test('recorded from two phones makes one set of credit sales', async () => {
    const { owner, subscriptionIds, record } = await routeOfTwo();

    await Promise.all([record(subscriptionIds), record(subscriptionIds)]);

    expect((await read(owner, '/sales')).items).toMatchObject([
      { mode: 'credit', total: 100 },
      { mode: 'credit', total: 100 },
    ]);
  });
});
