import { expect, test } from 'vitest';
import { read, saved } from './support/dairy.js';
import { aBatch, aPayment, balanceOf, dairyWithFinalBill } from './support/money.js';

test('a payment sent twice at once is paid once', async () => {
  const { owner, milkman } = await dairyWithFinalBill();
  const payment = aPayment(milkman);

  await Promise.all([saved(owner, 'payments', payment), saved(owner, 'payments', payment)]);

  expect(await balanceOf(owner, milkman)).toBe(260);
});

test('a recorded payment cannot be given another amount', async () => {
  const { owner, milkman } = await dairyWithFinalBill();
  const payment = await saved(owner, 'payments', aPayment(milkman));

  expect((await owner.post('/payments', { ...payment, amount: 50 })).body.code).toBe(
    'payment_differs',
  );
});

test('overpaying shows a negative balance', async () => {
  const { owner, milkman } = await dairyWithFinalBill();
  await saved(owner, 'payments', aPayment(milkman, { amount: 500 }));

  expect((await read(owner, '/balances')).items).toEqual([
    { milkmanId: milkman.id, billed: 360, paid: 500, balance: -140 },
  ]);
});

test('a voided payment stays visible and counts for nothing', async () => {
  const { owner, milkman } = await dairyWithFinalBill();
  const payment = await saved(owner, 'payments', aPayment(milkman));
  await owner.post(`/payments/${payment.id}/void`, { reason: 'Wrong milkman' });

  expect((await read(owner, '/payments')).items).toMatchObject([{ voidReason: 'Wrong milkman' }]);
  expect(await balanceOf(owner, milkman)).toBe(360);
});

test('a bulk payment sent again succeeds and pays once', async () => {
  const { owner, milkman } = await dairyWithFinalBill();
  const batch = aBatch(milkman, 360);
  await owner.post('/payments/bulk', batch).expect(201);
  await owner.post('/payments/bulk', batch).expect(201);

  expect(await balanceOf(owner, milkman)).toBe(0);
});

test('of two people paying the same balances at once, one is refused', async () => {
  const { owner, milkman } = await dairyWithFinalBill();

  const replies = await Promise.all(
    [1, 2].map(() => owner.post('/payments/bulk', aBatch(milkman, 360))),
  );

  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409]);
});

test('a day’s payments stand in the ledger in the order they were made', async () => {
  const { owner, milkman } = await dairyWithFinalBill();
  for (const amount of [1, 2, 3, 4, 5])
    await saved(owner, 'payments', aPayment(milkman, { amount }));

  const { lines } = await read(owner, `/milkmen/${milkman.id}/ledger`);

  expect(lines.map((line) => line.amount)).toEqual([360, 1, 2, 3, 4, 5]);
});

test('a statement opens with what came before it, and closes before what came after', async () => {
  const { owner, milkman } = await dairyWithFinalBill();
  await saved(owner, 'payments', aPayment(milkman, { date: '2027-01-12' }));
  await saved(owner, 'payments', aPayment(milkman, { date: '2027-01-25' }));

  const statement = await read(
    owner,
    `/milkmen/${milkman.id}/ledger?from=2027-01-11&to=2027-01-20`,
  );

  expect(statement).toMatchObject({
    opening: 360,
    lines: [{ kind: 'payment', balance: 260 }],
    closing: 260,
    balance: 160,
  });
});
