import { randomUUID } from 'node:crypto';
import { newOwner, read, saved, synced } from './dairy.js';

export const withId = (fields) => ({ id: randomUUID(), ...fields });

/** Two units at ₹100, for a sale or a purchase. */
export const aTrade = (product, party, fields) =>
  synced({
    partyId: party?.id,
    date: '2027-01-05',
    mode: 'credit',
    lines: [{ productId: product.id, qty: 2, price: 100 }],
    ...fields,
  });

export const aSubscription = (customer, product, fields) =>
  withId({
    customerId: customer.id,
    productId: product.id,
    qty: 1,
    frequency: 'daily',
    startDate: '2027-01-01',
    ...fields,
  });

/** Ten of a product in stock, and a customer. */
export async function newShop(customerFields) {
  const owner = await newOwner();
  const product = await saved(
    owner,
    'products',
    withId({ name: 'Paneer', unit: 'kg', price: 100, stock: 10 }),
  );
  const customer = await saved(owner, 'customers', withId({ name: 'मीना', ...customerFields }));
  return {
    owner,
    product,
    customer,
    stock: async () => (await read(owner, `/products/${product.id}`)).stock,
    dueOf: async (party) =>
      (await read(owner, '/dues')).items.find((row) => row.partyId === party.id)?.due ?? 0,
  };
}
