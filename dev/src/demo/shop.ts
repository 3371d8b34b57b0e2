import { randomUUID } from 'node:crypto';
import { daysIn, type Period } from '@dohani/domain';
import type { ApiUser } from '../api-user.js';
import type { Chance } from './chance.js';
import { pushAll } from './milk.js';

const CUSTOMERS = [
  'Meena Sharma',
  'Bansal Tea Stall',
  'अनिल वर्मा',
  'Farida Begum',
  'Shiv Sweets',
  'Kavita Joshi',
  'Dr Rathore',
  'सरोज अग्रवाल',
];
const EXPENSES = ['Transport', 'Electricity', 'Wages'];

/** Stocks a shop, and trades in it for a period. */
export async function runShop(
  owner: ApiUser,
  chance: Chance,
  { customers, ...period }: Period & { customers: number },
): Promise<void> {
  const add = async (resource: string, fields: object) =>
    (await owner.post<{ id: string }>(`/${resource}`, { id: randomUUID(), ...fields })).id;
  const days = daysIn(period);

  const milk = await add('products', {
    name: 'Milk',
    unit: 'L',
    price: 62,
    stock: customers * days.length * 2,
  });
  const paneer = await add('products', { name: 'Paneer', unit: 'kg', price: 380, stock: 10 });
  const feed = await add('products', {
    name: 'Cattle feed, 50 kg',
    unit: 'pc',
    price: 1350,
    stock: 10,
  });
  const supplier = await add('suppliers', { name: 'Annapurna Feeds', phone: '9000030000' });

  const routeId = await add('routes', { name: 'Main bazaar' });
  const subscriptionIds = [];
  for (let index = 0; index < customers; index++) {
    const customerId = await add('customers', {
      name: CUSTOMERS[index % CUSTOMERS.length],
      phone: String(9_000_020_000 + index),
      routeId,
    });
    const frequency = index % 4 === 3 ? 'alternate' : 'daily';
    subscriptionIds.push(
      await add('subscriptions', {
        customerId,
        productId: milk,
        qty: chance.between(1, 4) / 2,
        frequency,
        startDate: period.from,
      }),
    );
    if (chance.odds(0.5))
      await add('payments', {
        partyType: 'customer',
        partyId: customerId,
        amount: 400,
        mode: 'upi',
        date: period.to,
      });
  }

  for (const [index, date] of days.entries()) {
    await owner.post('/deliveries', { date, subscriptionIds });
    const walkIn = (line: object) => ({
      id: randomUUID(),
      date,
      mode: chance.pick(['cash', 'upi', 'card']),
      lines: [line],
      updatedAt: `${date}T00:00:00Z`,
    });
    const sales = [walkIn({ productId: paneer, qty: chance.between(1, 6) / 4, price: 380 })];
    if (chance.odds(0.5)) sales.push(walkIn({ productId: feed, qty: 1, price: 1350 }));
    await pushAll(owner, 'sale', sales);

    if (index % 3 === 0)
      await add('expenses', {
        date,
        category: chance.pick(EXPENSES),
        amount: chance.between(4, 30) * 50,
      });
    if (index % 7 === 0) {
      await add('processing', { date, milkInL: 40, outputs: [{ productId: paneer, qty: 7 }] });
      await add('purchases', {
        date,
        partyId: supplier,
        mode: 'credit',
        lines: [{ productId: feed, qty: 4, price: 1240 }],
      });
      await add('payments', {
        date,
        partyType: 'supplier',
        partyId: supplier,
        amount: 4000,
        mode: 'bank',
      });
    }
  }
}
