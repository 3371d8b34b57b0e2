import { aBill, aMilkman, page } from '@/test/builders';
import { fill, open, shown, tap } from '@/test/user';

const ramesh = aMilkman();
const sita = aMilkman({ code: 2, name: '<b>Sita</b>' });
const draft = aBill(ramesh);
const final = aBill(sita, { status: 'final', number: '2026-27/0002' });
const answers = {
  'POST /bills': page(draft),
  'POST /bills/finalize': page(),
  'POST /bills/:id/cancel': {},
  'POST /bills/details': page(draft, final),
};
const bills = (...taps) =>
  open({ role: 'accountant', milkmen: [ramesh, sita], bills: [draft, final], answers }, ...taps);

test('the list is filtered by status', async () => {
  const { api } = await bills('Status', 'Cancelled');

  expect(api.sentTo('GET /bills').at(-1).status).toBe('cancelled');
});

test('bills are generated for the last cycle by default', async () => {
  const { api } = await bills('Generate bills');
  await fill({ 'Head load': '20' });
  await tap('Generate bills');

  expect(api.sentTo('POST /bills')).toEqual([
    {
      from: '2026-12-21',
      to: '2026-12-31',
      milkmanId: null,
      layout: 1,
      headLoad: 20,
      otherCharges: 0,
    },
  ]);
});

test('one tap widens the period to earlier unbilled entries', async () => {
  const { api } = await bills();
  api.answer('GET /bills/check', { earlier: { entries: 3, from: '2026-12-18' }, toReRate: 0 });
  await tap('Generate bills', /^3 unbilled entries/);

  expect(shown('18–31 Dec 2026')).toBeOnTheScreen();
});

test('a period with nothing to bill says so', async () => {
  const { api } = await bills('Generate bills');
  api.answer('POST /bills', page());
  await tap('Generate bills');

  expect(shown('No unbilled milk is left in this period.')).toBeOnTheScreen();
});

test.each([[['Finalize 1 draft']], [['Ramesh', 'Finalize']]])(
  'finalizing by %j carries the net that was shown',
  async (taps) => {
    const { api } = await bills(...taps, 'Finalize');

    expect(api.sentTo('POST /bills/finalize')).toEqual([{ bills: [{ id: draft.id, net: 360 }] }]);
  },
);

test('a draft’s charges and layout can be edited together', async () => {
  const { api } = await bills('Ramesh', 'Options', 'Edit charges and layout');
  await fill({ 'Other charges': '15' });
  await tap(/^Layout: /, 'Passbook', 'Save');

  expect(api.sentTo('PUT /bills/:id')).toMatchObject([
    { headLoad: 20, otherCharges: 15, layout: 5 },
  ]);
});

test('a draft can be deleted', async () => {
  await bills('Ramesh', 'Options', 'Delete', 'Delete');

  expect(['2026-27/0001', '2026-27/0002'].filter(shown)).toEqual(['2026-27/0002']);
});

test('a final bill can be cancelled', async () => {
  const { api } = await bills(sita.name, 'Options', 'Cancel bill', 'Cancel bill');

  expect(api.sentTo('POST /bills/:id/cancel')).toHaveLength(1);
});

test('the listed bills are shared as one PDF, with names kept as text', async () => {
  const { documents } = await bills('Share 2 bills as one PDF');

  expect(documents.sharePdf.mock.calls).toEqual([
    [expect.stringMatching(/Ramesh.*&lt;b&gt;Sita/s), 'Bills'],
  ]);
});
