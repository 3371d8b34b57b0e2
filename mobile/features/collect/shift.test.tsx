import { aChart, aMilkman, anEntry } from '@/test/builders';
import { beAway, keys, labelled, launch, open, pickDay, shown, tap } from '@/test/user';

const HOUR = 3600;
const ramesh = aMilkman();
const sita = aMilkman({ code: 2, name: 'Sita' });
const counter = (dairy, ...taps) =>
  open({ milkmen: [ramesh, sita], charts: [aChart()], ...dairy }, ...taps);

test('with no milkmen it asks for the first', async () => {
  await open({});

  expect(shown('Add your first milkman')).toBeOnTheScreen();
});

test('an app left open overnight starts on the new morning', async () => {
  await counter({}, '7 Jan · Morning', 'Evening', 'Done');
  await beAway(22 * HOUR);

  expect(labelled('8 Jan · Morning')).toBeOnTheScreen();
});

test('the shift waits for a half-typed entry, and then moves on', async () => {
  const phone = await counter();
  await keys('1> 10>');
  await beAway(5 * HOUR);
  await keys('40 85>');
  await keys('2> 10> 40 85>');

  expect(phone.api.all('collections').map((entry) => entry.shift)).toEqual(['AM', 'PM']);
});

test('a shift chosen by hand shows a banner', async () => {
  await counter({}, '7 Jan · Morning');
  await pickDay('Date', '2027-01-05');
  await tap('Done');

  expect(shown('Not the current shift: 5 Jan · Morning')).toBeOnTheScreen();
});

test('a shift chosen by hand does not end at noon while it is in use', async () => {
  jest.setSystemTime(new Date('2027-01-07T11:58:00+05:30'));
  await counter({}, '7 Jan · Morning');
  await pickDay('Date', '2027-01-05');
  await tap('Done');
  await beAway(300);

  expect(labelled('5 Jan · Morning')).toBeOnTheScreen();
});

test('a future date is refused', async () => {
  await counter({}, '7 Jan · Morning');
  await pickDay('Date', '2027-01-08');

  expect(labelled('Done')).toBeDisabled();
});

test('a phone whose clock is days off follows the server', async () => {
  const phone = await counter();
  phone.clockError = 72 * HOUR * 1000;
  await launch(phone);
  await beAway(1);

  expect(labelled('7 Jan · Morning')).toBeOnTheScreen();
});

test('a clock that reads earlier than the last sync makes Collect ask for the date', async () => {
  const phone = await counter();
  Object.assign(phone, { clockError: -48 * HOUR * 1000 }).api.network = 'down';
  await launch(phone);
  await tap('Date and shift');
  await pickDay('Date', '2027-01-07');
  await tap('Done');
  await keys('1> 10> 40 85>');

  expect(labelled('7 Jan · Morning')).toBeOnTheScreen();
  expect(shown('1 entry')).toBeOnTheScreen();
});

test('in Hindi an entry is still stored with a Latin date', async () => {
  const phone = await counter(
    { settings: { language: 'hi' } },
    '1',
    'आगे',
    '9',
    'आगे',
    ...'4085',
    'सेव',
  );

  expect(phone.api.all('collections')).toMatchObject([{ date: '2027-01-07' }]);
});

describe('the shift summary', () => {
  const collections = [
    anEntry(ramesh),
    anEntry(ramesh, { milkType: 'buffalo', qtyL: 5, rate: 60 }),
    anEntry(sita, { date: '2027-01-06' }),
    anEntry(ramesh, { date: '2027-01-06' }),
  ];

  test('has a subtotal for each milk type', async () => {
    await counter({ collections }, '2 entries');

    expect(['₹680.00', '₹380.00', '₹300.00'].map(shown)).not.toContain(null);
  });

  test('lists who came yesterday but not today', async () => {
    await counter({ collections }, '2 entries');

    expect(shown('Sita')).toBeOnTheScreen();
    expect(shown('Ramesh')).toBeNull();
  });
});
