import { fireEvent } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import { aChart, aClrChart, aMilkman, anEntry } from '@/test/builders';
import { field, fill, keys, labelled, launch, open, settle, shown, tap } from '@/test/user';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));

const ramesh = aMilkman({ code: 127 });
const sita = aMilkman({ code: 7, name: 'Sita' });
const counter = (dairy) =>
  open({ role: 'collector', milkmen: [ramesh, sita], charts: [aChart()], ...dairy });
const yesterday = (fields) => anEntry(sita, { date: '2027-01-06', ...fields });
const entriesOn = (phone) => phone.api.all('collections');

test('records a farmer in 14 presses', async () => {
  const phone = await counter();
  const presses = [...'127', 'Next', ...'10.5', 'Next', ...'42', ...'85', 'Save'];

  await tap(...presses);

  expect(presses).toHaveLength(14);
  expect(entriesOn(phone)).toMatchObject([
    { milkmanId: ramesh.id, qtyL: 10.5, fat: 4.2, snf: 8.5, rate: 38.8, amount: 407.4 },
  ]);
  expect(field('Code')).toHaveDisplayValue('');
});

test('shows the CLR, rate and amount as the readings are typed', async () => {
  await counter();
  await keys('7> 10> 40 85');

  expect(shown('29.2')).toBeOnTheScreen();
  expect(field('Rate ₹/L')).toHaveDisplayValue('38.00');
  expect(shown('₹380.00')).toBeOnTheScreen();
});

test('a hardware keyboard can type the entry', async () => {
  const phone = await counter();
  for (const [label, text] of Object.entries({
    Code: '7',
    Litres: '10',
    'FAT %': '4.0',
    'SNF %': '85',
  })) {
    await fill({ [label]: text });
    fireEvent(field(label), 'submitEditing');
  }
  await settle();

  expect(entriesOn(phone)).toMatchObject([{ amount: 380 }]);
});

test('the system keyboard is held back', async () => {
  await counter();

  expect(field('Litres')).toHaveProp('showSoftInputOnFocus', false);
});

test('each key gives haptic feedback', async () => {
  await counter();
  Haptics.selectionAsync.mockClear();
  await keys('12');

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(2);
});

test('the screen stays awake', async () => {
  KeepAwake.activateKeepAwakeAsync.mockClear();
  await counter();

  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalled();
});

test('Next on an empty field does nothing', async () => {
  const phone = await counter();
  await keys('> 7>> 10>> 40> 85>');

  expect(entriesOn(phone)).toMatchObject([{ qtyL: 10, fat: 4, snf: 8.5 }]);
});

test.each([
  ['408 55', /digit too many/],
  ['428 85>', /digit too many/],
  ['4 87>', /digit short/],
])('typing %s asks for the readings again', async (typed, message) => {
  await counter();
  await keys(`7> 10> ${typed}`);

  expect(shown(message)).toBeOnTheScreen();
  expect(field('FAT %')).toHaveDisplayValue('');
});

test('an out-of-range value says the range', async () => {
  await counter();
  await keys('7> 10> 14>');

  expect(shown('FAT must be from 2.0 to 13.0.')).toBeOnTheScreen();
});

describe('the milkman', () => {
  test('shows with his last readings and milk type', async () => {
    await counter({
      collections: [yesterday({ milkType: 'buffalo', qtyL: 6.5, fat: 6.8, snf: 9 })],
    });
    await keys('7');

    expect(shown('Last: 6.5 L · 6.8 · 9.0')).toBeOnTheScreen();
    expect(labelled('Buffalo')).toBeOnTheScreen();
  });

  test('can bring another milk type, with one key', async () => {
    const phone = await counter({
      charts: [aChart({ milkType: 'any' })],
      collections: [yesterday()],
    });
    await keys('7>');
    await tap('Cow');
    await keys('10> 40 85>');

    expect(entriesOn(phone).at(-1).milkType).toBe('buffalo');
  });

  test('is said to be unknown', async () => {
    await counter();
    await keys('99');

    expect(shown('No milkman has code 99')).toBeOnTheScreen();
  });

  test('is said to be inactive', async () => {
    await counter({ milkmen: [{ ...sita, active: false }] });
    await keys('7');

    expect(shown(/^Inactive/)).toBeOnTheScreen();
  });

  test('can be picked by name while his code is pending', async () => {
    const phone = await counter();
    phone.api.network = 'down';
    await tap('Milkmen', 'Add milkman');
    await fill({ Name: 'Geeta' });
    await tap('Save', 'Collect', 'Find milkman', 'Geeta');
    await keys('10> 40 85>');

    expect(labelled('Correct Geeta')).toBeOnTheScreen();
  });
});

describe('the rate', () => {
  test('of a missing cell is asked for, naming the chart and the cell', async () => {
    const phone = await counter();
    await keys('7> 10> 62 91>');

    expect(
      shown('Type the rate. “Cow January” does not reach FAT 6.2, SNF 9.1.'),
    ).toBeOnTheScreen();
    expect(entriesOn(phone)).toEqual([]);
  });

  test('that is typed is marked, and does not carry over', async () => {
    const phone = await counter();
    await keys('7> 10> 62 91 45>   127> 10> 40 85>');

    expect(entriesOn(phone)).toMatchObject([
      { rate: 45, rateOverridden: true },
      { rate: 38, rateOverridden: false },
    ]);
  });

  test('can be put back to the chart’s', async () => {
    await counter();
    await keys('7> 10> 40 85');
    fireEvent(field('Rate ₹/L'), 'focus');
    await keys('45');
    await tap(/Tap to use the chart's ₹38.00/);

    expect(shown('₹380.00')).toBeOnTheScreen();
  });

  test('that may be the tail of two-decimal readings is read back first', async () => {
    await counter();
    await keys('7> 10> 406 850>');

    expect(shown('You typed FAT 4.0, SNF 6.8 and a rate of ₹50.00.')).toBeOnTheScreen();
  });

  test('that is unusual asks once', async () => {
    await counter();
    await keys('7> 10> 62 91 450>');

    expect(shown('₹450.00 a litre is an unusual rate.')).toBeOnTheScreen();
  });
});

test('under a FAT/CLR chart, typing CLR is remembered across a restart', async () => {
  const phone = await counter({ charts: [aClrChart()] });
  await tap('CLR');
  await launch(phone);
  await keys('7> 10> 40 28>');

  expect(entriesOn(phone)).toMatchObject([{ clr: 28, snf: 8.2, typedReading: 'clr', rate: 38 }]);
});

test('litres over three times the last are saved after one question', async () => {
  const phone = await counter({ collections: [yesterday()] });
  await keys('7> 105> 40 85>');
  await tap('Yes, save');

  expect(entriesOn(phone).at(-1).qtyL).toBe(105);
});

test('litres that are not confirmed can be typed again at once', async () => {
  const phone = await counter({ collections: [yesterday()] });
  await keys('7> 105> 40 85>');
  await tap('Not now');
  await keys('10.5>');

  expect(entriesOn(phone).at(-1).qtyL).toBe(10.5);
});

describe('a duplicate', () => {
  const afterSita = () => counter({ collections: [anEntry(sita)] });

  test('warns as soon as the code is typed, and can be corrected instead', async () => {
    await afterSita();
    await keys('7');
    await tap('Correct that one');

    expect(field('Litres')).toHaveDisplayValue('10');
  });

  test('is saved once it is allowed', async () => {
    const phone = await afterSita();
    await keys('7> 5> 40 85>');
    await tap('Add another');

    expect(entriesOn(phone)).toHaveLength(2);
  });
});

test('a double tap saves once', async () => {
  const phone = await counter();
  await keys('7> 10> 40 85');
  const save = labelled('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();

  expect(entriesOn(phone)).toHaveLength(1);
});

test('a failed write keeps the form and says so', async () => {
  const phone = await counter();
  phone.isFull = true;
  await keys('7> 10> 40 85>');

  expect(shown(/^Not saved/)).toBeOnTheScreen();
  expect(field('Litres')).toHaveDisplayValue('10');
});

test.each([
  ['a change of tab', () => tap('More', 'Collect')],
  ['a lookup', () => tap('Rate lookup', '4', 'Close')],
  ['a restart', launch],
])('a half-typed entry survives %s', async (_, interrupt) => {
  const phone = await counter();
  await keys('7> 10> 4');
  await interrupt(phone);
  await keys('0 85>');

  expect(entriesOn(phone)).toMatchObject([{ amount: 380 }]);
});
