import { aChart, anEntry, corrected, read, saved, teammateOf, aMilkman } from './dairy.js';
import { aBatch, aPayment, CYCLE, generate } from './money.js';
import { server } from './server.js';
import { aSubscription, aTrade, newShop, withId } from './shop.js';

/** Every route that Express has, with what OpenAPI says of it. A new route is tested unasked. */
export async function everyRoute() {
  const { paths } = await read(server.visitor, '/openapi.json');
  const registered = server.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap((layer) => layer.route ?? []);
  return registered
    .filter(({ path }) => path !== '/openapi.json' && !path.includes('*'))
    .map(({ path, methods }) => {
      const [method] = Object.keys(methods);
      const operation = paths[path.replace(':id', '{id}')]?.[method];
      return {
        method,
        path,
        name: `${method.toUpperCase()} ${path}`,
        permission: operation?.['x-permission'],
        body: operation?.requestBody?.content['application/json'].schema,
        query: operation?.parameters
          .filter((parameter) => parameter.in === 'query')
          .map(({ name }) => name),
      };
    });
}

/** In all the text that `fullDairy` stores, and in none of the requests. */
export const SECRET = 'Secret';

/** A dairy with one record of each kind, keyed by the first part of its routes. */
export async function fullDairy() {
  const { owner, product, customer } = await newShop({
    name: SECRET,
    phone: '9000000009',
    openingBalance: 250,
  });
  const add = (resource, record) => saved(owner, resource, record);
  const milkman = await add('milkmen', aMilkman({ name: SECRET }));
  const supplier = await add('suppliers', withId({ name: SECRET }));
  const records = {
    milkmen: milkman,
    customers: customer,
    suppliers: supplier,
    products: await add('products', { ...product, name: SECRET }),
    collections: await add('collections', anEntry(milkman)),
    charts: await add('charts', aChart({ name: SECRET })),
    bills: (await generate(owner))[0],
    payments: await add('payments', aPayment(milkman, { note: SECRET })),
    sales: await add('sales', aTrade(product, customer, { mode: 'cash' })),
    purchases: await add('purchases', aTrade(product, supplier)),
    processing: await add(
      'processing',
      withId({ date: '2027-01-05', milkInL: 5, outputs: [{ productId: product.id, qty: 1 }] }),
    ),
    routes: await add('routes', withId({ name: SECRET, stopOrder: [customer.id] })),
    subscriptions: await add('subscriptions', aSubscription(customer, product)),
    expenses: await add('expenses', withId({ date: '2027-01-05', category: SECRET, amount: 5 })),
    team: { id: (await teammateOf(owner, 'sales')).id, role: 'collector' },
    invitations: (
      await owner.post('/team', { email: 'invited@example.com', name: SECRET, role: 'sales' })
    ).body,
    passkeys: withId(),
  };
  return { owner, records };
}

/** A well-formed request that names these records, in its path, query and body. */
export function requestFor({ name, path, query }, records) {
  const edited = (record) =>
    JSON.parse(
      JSON.stringify(record.updatedAt ? corrected(record) : record).replaceAll(SECRET, 'Edited'),
    );
  const bodies = {
    'POST /sync': {
      writes: [
        ['milkman', records.milkmen],
        ['collection', records.collections],
        ['sale', records.sales],
      ].map(([kind, record]) => ({ kind, record: edited(record) })),
    },
    'POST /bills/details': { ids: [records.bills.id] },
    'POST /bills/finalize': { bills: [records.bills] },
    'POST /payments/bulk': aBatch(records.milkmen, 100),
    'POST /payments/:id/void': { reason: 'Slip' },
    'POST /products/counts': withId({ productId: records.products.id, stock: 1 }),
    'POST /deliveries': { date: '2027-01-05', subscriptionIds: [records.subscriptions.id] },
    'POST /reminders/sms': { partyId: records.customers.id, dueAmount: 250 },
    'POST /team': { email: 'new@example.com', name: 'New', role: 'sales' },
  };
  const forBusiness = {
    name: 'Other',
    phone: '9876543210',
    state: 'Goa',
    plan: 'pro',
    clrFatFactor: 0.2,
    clrConstant: 0.3,
    dataUri: 'data:image/png;base64,iVBORw0KGgo=',
  };
  const resource = path.split('/')[1];
  const record = resource === 'business' ? forBusiness : records[resource];
  const known = {
    ...CYCLE,
    date: '2027-01-05',
    milkmanId: records.milkmen.id,
    routeId: records.routes.id,
  };
  return {
    url: path.includes(':id') ? path.replace(':id', record.id) : path,
    query: Object.fromEntries(query.flatMap((key) => (known[key] ? [[key, known[key]]] : []))),
    body: bodies[name] ?? (record && edited(record)),
  };
}

export const send = (user, { method, body: takesBody }, { url, query, body }) =>
  user[method](url, takesBody && body).query(query);
