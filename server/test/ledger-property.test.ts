import { sum } from '@dohani/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aMilkman, anEntry, corrected, newOwner, read, saved } from './support/dairy.js';
import { aPayment, balanceOf, finalize, generate } from './support/money.js';

async function nth(owner, path, n) {
  const { items } = await read(owner, path);
  // Ids are random, so a stable order keeps a seed replayable.
  const place = (item) => item.number ?? item.position ?? item.createdAt;
  return items.sort((a, b) => (place(a) < place(b) ? -1 : 1))[n % items.length];
}

const onOne = (path, act) => async (owner, step) => {
  const item = await nth(owner, path, step.n);
  if (item) expect((await act(owner, item, step)).status).toBeLessThan(500);
};

const enter = (owner, { milkman, date, size, index }) =>
  saved(
    owner,
    'collections',
    anEntry(milkman, { date, qtyL: size, rate: 38.15, createdAt: new Date(index).toISOString() }),
  );

const ACTIONS = {
  enter,
  enterAnother: enter,
  correct: onOne('/collections', (owner, entry, { milkman, date, size }) =>
    owner.post('/collections', corrected(entry, { milkmanId: milkman.id, date, qtyL: size })),
  ),
  deleteEntry: onOne('/collections', (owner, entry) => owner.delete(`/collections/${entry.id}`)),
  bill: (owner, { date, size }) => generate(owner, { to: date, headLoad: size }),
  finalize: onOne('/bills', finalize),
  finalizeDraft: onOne('/bills?status=draft', finalize),
  cancel: onOne('/bills', (owner, bill) => owner.post(`/bills/${bill.id}/cancel`)),
  deleteBill: onOne('/bills', (owner, bill) => owner.delete(`/bills/${bill.id}`)),
  pay: (owner, { milkman, size }) => saved(owner, 'payments', aPayment(milkman, { amount: size })),
  void: onOne('/payments', (owner, payment) =>
    owner.post(`/payments/${payment.id}/void`, { reason: 'Slip' }),
  ),
};

const anyRun = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    n: fc.nat(),
    date: fc.constantFrom('2027-01-02', '2027-01-03', '2027-01-04'),
    size: fc.integer({ min: 1, max: 2000 }).map((hundredths) => hundredths / 100),
  }),
  { minLength: 40, maxLength: 60 },
);

async function after(steps) {
  const owner = await newOwner();
  const milkmen = [
    await saved(owner, 'milkmen', aMilkman()),
    await saved(owner, 'milkmen', aMilkman()),
  ];
  for (const [index, step] of steps.entries())
    await ACTIONS[step.action](owner, { ...step, index, milkman: milkmen[step.n % 2] });
  const [bills, payments, entries] = await Promise.all(
    ['/bills', '/payments', '/collections'].map(async (path) => (await read(owner, path)).items),
  );
  return { owner, milkmen, bills, payments, entries };
}

const afterAnyRun = (check) =>
  fc.assert(
    fc.asyncProperty(anyRun, async (steps) => check(await after(steps))),
    { seed: 20270107, numRuns: 12, endOnFailure: true },
  );

test('after any run, each balance is final nets less payments', () =>
  afterAnyRun(async ({ owner, milkmen, bills, payments }) => {
    for (const milkman of milkmen) {
      const nets = bills
        .filter((bill) => bill.milkmanId === milkman.id && bill.status === 'final')
        .map((bill) => bill.net);
      const paid = payments
        .filter((payment) => payment.partyId === milkman.id && !payment.voidReason)
        .map((payment) => -payment.amount);
      expect(await balanceOf(owner, milkman)).toBe(sum([...nets, ...paid]));
    }
  }));

// An entry names one bill, so one that was counted in two would leave a gross unexplained.
test('after any run, no entry is in two live bills', () =>
  afterAnyRun(({ bills, entries }) => {
    for (const bill of bills.filter(({ status }) => status !== 'cancelled')) {
      expect(
        sum(entries.filter((entry) => entry.billId === bill.id).map((entry) => entry.amount)),
      ).toBe(bill.gross);
    }
  }));
