import { gridFromPlan } from '@dohani/domain';
import { screen } from '@testing-library/react-native';
import { aChart, aMilkman, GRID_PLAN } from '@/test/builders';
import { fill, keys, labelled, open, pickDay, setNetwork, shown, tap } from '@/test/user';

const charts = (dairy, ...taps) =>
  open({ charts: [aChart()], ...dairy }, 'More', 'Rate charts', ...taps);
const editor = (...taps) => charts({}, 'Cow January', 'Edit rates', ...taps);
const lastSaved = (phone) => phone.api.sentTo('PUT /charts/:id').at(-1);

test('the list shows what is in force, what starts later and which type has none', async () => {
  await charts({
    charts: [aChart(), aChart({ name: 'Next', startDate: '2027-01-11', startShift: 'AM' })],
  });

  expect(['In force', 'Starts later', 'No chart'].map(shown)).not.toContain(null);
});

describe('a chart', () => {
  test('is exported to the share sheet', async () => {
    const phone = await charts({}, 'Cow January', 'Options', 'Export CSV');

    expect(phone.files.shareCsv).toHaveBeenCalledWith(
      'Cow January',
      expect.stringContaining('4.0,37.75,38.00,38.25'),
    );
  });

  test('can be renamed without moving its start', async () => {
    const phone = await charts({}, 'Cow January', 'Options', 'Rename or change start');
    await fill({ 'Chart name': 'Winter' });
    await tap('Save');

    expect(lastSaved(phone)).toMatchObject({ name: 'Winter', isDefault: true, startDate: null });
  });

  test('can be made the default', async () => {
    await charts(
      { charts: [aChart({ isDefault: false })] },
      'Cow January',
      'Options',
      'Make default',
      'Save',
    );

    expect(shown('In force')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await charts({}, 'Cow January', 'Options', 'Delete', 'Delete');

    expect(shown('Add your first rate chart')).toBeOnTheScreen();
  });

  test('of 111 by 51 draws only the cells near the view', async () => {
    const grid = gridFromPlan({ ...GRID_PLAN, fatFrom: 2, fatTo: 13, colFrom: 6, colTo: 11 });
    await charts({ charts: [aChart(grid)] }, 'Cow January');

    expect(screen.getAllByLabelText(/^FAT .*: /).length).toBeLessThan(300);
  });
});

describe('the grid editor', () => {
  test('types a rate and moves on with Next', async () => {
    const phone = await editor('FAT 3.9, SNF 8.4: 37.35');
    await keys('36> 36.5');
    await tap('Done', 'Save');

    expect(
      lastSaved(phone)
        .cells.slice(0, 3)
        .map((cell) => cell.rate),
    ).toEqual([36, 36.5, 37.85]);
  });

  test('undoes a change', async () => {
    await editor('FAT 3.9, SNF 8.4: 37.35', '9', 'Done', 'Undo');

    expect(labelled('FAT 3.9, SNF 8.4: 37.35')).toBeOnTheScreen();
  });

  test('adds a column', async () => {
    await editor('Options', 'Add a column');
    await fill({ SNF: '8.7' });
    await tap('Done');

    expect(labelled('FAT 3.9, SNF 8.7: —')).toBeOnTheScreen();
  });

  test('removes a row', async () => {
    const phone = await editor('Options', 'Remove a FAT row', '3.9', 'Save');

    expect(lastSaved(phone).fatSteps).toEqual([4, 4.1, 4.2]);
  });

  test('asks before dropping changes', async () => {
    await editor('FAT 3.9, SNF 8.4: 37.35', '9', 'Back');

    expect(shown('Leave without saving?')).toBeOnTheScreen();
  });
});

test('a copy can be raised by ₹2 and started two days ago', async () => {
  const phone = await charts({}, 'Cow January', 'Options', 'Copy', 'Options', 'Raise all rates');
  await fill({ 'Rupees per litre': '2' });
  await tap('Done', 'Save');
  await pickDay('Starts on', '2027-01-05');
  await tap('Save');

  expect(phone.api.all('charts').map((chart) => [chart.startDate, chart.cells[0].rate])).toEqual([
    [null, 37.35],
    ['2027-01-05', 39.35],
  ]);
});

test('a new grid is filled from its first cell', async () => {
  const phone = await charts({}, 'New chart');
  await fill({ 'Chart name': 'Own' });
  await tap('Next');
  await fill({
    'FAT to': '3.1',
    'SNF to': '7.6',
    'First rate': '30',
    'Per row': '0.4',
    'Per column': '0.25',
  });
  await tap('Next', 'Save', 'Save');

  expect(lastSaved(phone).cells.map((cell) => cell.rate)).toEqual([30, 30.25, 30.4, 30.65]);
});

test('a formula shows sample rates as its factors are typed', async () => {
  await charts({}, 'New chart');
  await fill({ 'Chart name': 'By fat' });
  await tap('Formula', 'Next');
  await fill({ 'FAT factor': '8.7516' });

  expect(shown('₹52.51')).toBeOnTheScreen();
});

test('the CLR example follows the constants as they are typed', async () => {
  await charts({}, 'CLR constants');
  await fill({ 'a, for FAT': '0.25', 'b, the constant': '0.35' });

  expect(shown('CLR 28.6')).toBeOnTheScreen();
});

describe('lookup', () => {
  test('works offline, and names the chart and the cell', async () => {
    await setNetwork(await charts({}, 'Cow January'), 'down');
    await tap('Lookup');
    await keys('40 85');

    expect(['₹38.00', 'Cow January · FAT 4.0, SNF 8.5 · CLR 29.2'].map(shown)).not.toContain(null);
  });

  test('says why there is no rate', async () => {
    await open({ charts: [aChart()] }, 'Rate lookup', 'Cow');
    await keys('40 85');

    expect(shown('No rate chart applies to buffalo milk.')).toBeOnTheScreen();
  });
});

describe('re-rating', () => {
  const ramesh = aMilkman();
  const preview = {
    entries: 2,
    typedRates: 3,
    inFinalBills: 0,
    withoutRate: 0,
    milkmen: [{ milkmanId: ramesh.id, entries: 2, oldAmount: 760, newAmount: 800 }],
  };
  const answers = {
    'GET /re-rating/count': { entries: 2 },
    'GET /re-rating': preview,
    'POST /re-rating': { entries: 2 },
  };
  const reRating = (...taps) =>
    charts({ milkmen: [ramesh], answers }, /^2 entries differ/, ...taps);

  test('previews the old and new amounts, and what is left alone', async () => {
    await reRating();

    expect(['was ₹760.00', '₹800.00', 'Typed rates, left alone'].map(shown)).not.toContain(null);
  });

  test('is applied by one confirmation', async () => {
    const phone = await reRating('Re-rate 2 entries');

    expect(phone.api.sentTo('POST /re-rating')).toHaveLength(1);
  });
});
