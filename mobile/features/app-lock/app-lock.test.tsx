import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { aMilkman } from '@/test/builders';
import {
  beAway,
  field,
  keys,
  labelled,
  launch,
  open,
  setAppState,
  settle,
  shown,
  tap,
} from '@/test/user';

async function phoneWithPin({ biometrics = false } = {}) {
  const phone = await open({ milkmen: [aMilkman()] });
  phone.biometrics.isAvailable.mockResolvedValue(biometrics);
  await tap('More', 'App lock', 'Set a PIN');
  await keys('2580 2580');
  if (biometrics) await tap('Use fingerprint or face');
  return phone;
}

test('the PIN opens the app, offline too', async () => {
  const phone = await phoneWithPin();
  phone.api.network = 'down';
  await launch(phone);
  expect(labelled('Collect')).toBeNull();

  await keys('2580');
  expect(labelled('Collect')).toBeOnTheScreen();
});

test.each([
  [59, 'App lock is on'],
  [60, 'Enter your PIN'],
])('after %i seconds away it shows only "%s"', async (seconds, text) => {
  await phoneWithPin();
  await beAway(seconds);

  expect(['App lock is on', 'Enter your PIN'].filter(shown)).toEqual([text]);
});

test('an open sheet is hidden by the lock', async () => {
  await phoneWithPin();
  await tap('Back', 'Collect', 'Find milkman');
  await beAway(60);

  expect(shown('Ramesh')).toBeNull();
});

test("Android's Back does not reach the screens behind the lock", async () => {
  await phoneWithPin();
  await beAway(60);
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await keys('2580');

  expect(shown('App lock is on')).toBeOnTheScreen();
});

test('a half-typed entry survives the lock', async () => {
  await phoneWithPin();
  await tap('Back', 'Collect');
  await keys('1> 10');
  await beAway(60);
  await keys('2580');

  expect(field('Litres')).toHaveDisplayValue('10');
});

test('five wrong PINs sign out, even across a restart', async () => {
  const phone = await launch(await phoneWithPin());
  await keys('1111 1111 1111');
  await launch(phone);
  await keys('1111 1111');

  expect(labelled('Send code')).toBeOnTheScreen();
});

test.each(['Change PIN', 'Remove PIN'])('%s needs the current PIN', async (action) => {
  await phoneWithPin();
  await tap(action);
  await keys('1111');

  expect(shown('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('a slow biometric prompt unlocks, and does not lock again', async () => {
  const phone = await phoneWithPin({ biometrics: true });
  let confirm;
  phone.biometrics.confirm.mockReturnValue(new Promise((resolve) => (confirm = resolve)));
  await launch(phone);
  await setAppState('inactive');
  jest.setSystemTime(Date.now() + 90_000);
  confirm(true);
  await settle();
  await setAppState('active');

  expect(labelled('Collect')).toBeOnTheScreen();
  expect(phone.biometrics.confirm).toHaveBeenCalledTimes(1);
});

test('unlocking by fingerprint clears the wrong tries', async () => {
  const phone = await launch(await phoneWithPin({ biometrics: true }));
  await keys('1111');
  phone.biometrics.confirm.mockResolvedValueOnce(true);
  await tap('Use fingerprint or face');
  await launch(phone);
  await keys('1111');

  expect(shown('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('without biometrics it falls back to the PIN', async () => {
  const phone = await phoneWithPin({ biometrics: true });
  phone.biometrics.isAvailable.mockResolvedValue(false);
  await launch(phone);

  expect(shown('Enter your PIN')).toBeOnTheScreen();
});
