import { screen, within } from '@testing-library/react-native';
import { aChart, aMilkman, anEntry } from '@/test/builders';
import { fill, keys, labelled, open, shown, tap, wait } from '@/test/user';

const ramesh = aMilkman();
const printer = { kind: 'network', name: 'Counter', address: '127.0.0.1:9100', paperMm: 58 };
const dairy = { milkmen: [ramesh, aMilkman({ code: 2, name: 'Sita' })], charts: [aChart()] };
const offScreen = { includeHiddenElements: true };

/** A test has no layout pass, so this reports the one that a phone would. */
async function layOutSlip() {
  screen.getByTestId('slip', offScreen).props.onLayout();
  await wait(100);
  await wait(4800);
}

test('a paired Bluetooth printer is picked after the permission is explained', async () => {
  const { thermal } = await open(
    {},
    'More',
    'Printers',
    'Scan Bluetooth',
    'Next',
    'MTP-II',
    'Print a test page',
  );
  await layOutSlip();

  expect(thermal.bluetooth.jobs).toEqual(['00:11:22:33:44:55']);
});

test('a denied permission hides Bluetooth, and shows the link to settings', async () => {
  const { thermal } = await open({}, 'More', 'Printers');
  thermal.bluetooth.askPermission.mockResolvedValue(false);
  await tap('Scan Bluetooth', 'Next');

  expect(labelled('Scan Bluetooth')).toBeNull();
  expect(shown(/Grant it in settings/)).toBeOnTheScreen();
});

test('a network printer gets the usual port when none is typed', async () => {
  const { thermal } = await open({}, 'More', 'Printers', 'Type an IP address');
  await fill({ 'IP address and port': '127.0.0.1' });
  await tap('Save', '80 mm', 'Print a test page');
  await layOutSlip();

  expect(thermal.network.jobs).toEqual(['127.0.0.1:9100']);
});

test('a slip printed again from the register shows the entry’s amount', async () => {
  await open(
    { ...dairy, collections: [anEntry(ramesh)], settings: { printer } },
    'Register',
    'Ramesh',
    'Print slip',
  );

  expect(
    within(screen.getByTestId('slip', offScreen)).getByText('₹380.00', offScreen),
  ).toBeOnTheScreen();
});

test('slips printed after every save queue up, and hold up no farmer', async () => {
  const { api, thermal } = await open({ ...dairy, settings: { printer, printsEverySlip: true } });
  await keys('1> 10> 40 85>  2> 10> 40 85>');
  expect([api.all('collections').length, thermal.network.jobs.length]).toEqual([2, 0]);

  await layOutSlip();
  await layOutSlip();
  expect(thermal.network.jobs).toHaveLength(2);
});

test('an unreachable printer is reported within 5 seconds, and the PDF is offered', async () => {
  const { thermal, documents } = await open({
    ...dairy,
    collections: [anEntry(ramesh)],
    settings: { printer },
  });
  thermal.network.power = 'silent';
  await tap('Print slip');
  await layOutSlip();
  await tap(/^Printer not found/);

  expect(documents.sharePdf).toHaveBeenCalledWith(expect.stringContaining('₹380.00'), 'Milk slip');
});

test('without a thermal printer, a slip goes to the system’s print dialog', async () => {
  const { documents } = await open({ ...dairy, collections: [anEntry(ramesh)] }, 'Print slip');

  expect(documents.print).toHaveBeenCalledWith(expect.stringContaining('Ramesh'));
});
