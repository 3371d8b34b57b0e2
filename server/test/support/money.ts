import { randomUUID } from 'node:crypto';
import { dairyWithEntry, read } from './dairy.js';

export const CYCLE = { from: '2027-01-01', to: '2027-01-10' };

export async function generate(owner, run) {
  return (await owner.post('/bills', { ...CYCLE, layout: 1, ...run }).expect(201)).body.items;
}

export const finalize = (owner, bill) =>
  owner.post(`/bills/${bill.id}/finalize`, { net: bill.net });

/** One entry of ₹380, less a head load of ₹20. */
export async function dairyWithDraft() {
  const dairy = await dairyWithEntry();
  const [bill] = await generate(dairy.owner, { headLoad: 20 });
  return { ...dairy, bill };
}

export async function dairyWithFinalBill() {
  const dairy = await dairyWithDraft();
  await finalize(dairy.owner, dairy.bill).expect(200);
  return dairy;
}

export const aPayment = (party, fields) => ({
  id: randomUUID(),
  partyType: 'milkman',
  partyId: party.id,
  amount: 100,
  mode: 'cash',
  date: '2027-01-11',
  ...fields,
});

export const aBatch = (milkman, balance) => ({
  batchId: randomUUID(),
  date: '2027-01-11',
  mode: 'cash',
  payments: [{ id: randomUUID(), partyId: milkman.id, amount: balance, balance }],
});

export const balanceOf = async (owner, milkman) =>
  (await read(owner, `/milkmen/${milkman.id}/ledger`)).balance;
