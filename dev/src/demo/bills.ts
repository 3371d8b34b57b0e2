import { randomUUID } from 'node:crypto';
import { addDays, type Bill, type MilkmanBalance, type Page, type Period } from '@dohani/domain';
import type { ApiUser } from '../api-user.js';

export async function generateBills(owner: ApiUser, period: Period): Promise<Bill[]> {
  return (await owner.post<Page<Bill>>('/bills', { ...period, layout: 1, headLoad: 20 })).items;
}

/** Bills a period, and pays that share of the milkmen in full on the day after. */
export async function billAndPay(owner: ApiUser, period: Period, share = 1): Promise<void> {
  const bills = await generateBills(owner, period);
  if (bills.length === 0) return;
  await owner.post('/bills/finalize', { bills: bills.map(({ id, net }) => ({ id, net })) });

  const owed = (await owner.get<Page<MilkmanBalance>>('/balances')).items.filter(
    ({ balance }) => balance > 0,
  );
  const payments = owed.slice(-Math.ceil(owed.length * share)).map(({ milkmanId, balance }) => ({
    id: randomUUID(),
    partyId: milkmanId,
    amount: balance,
    balance,
  }));
  await owner.post('/payments/bulk', {
    batchId: randomUUID(),
    date: addDays(period.to, 1),
    mode: 'bank',
    payments,
  });
}
