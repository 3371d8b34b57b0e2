import { act, fireEvent, render, screen } from '@testing-library/react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import { AppState } from 'react-native';
import { createApp } from '@/app/create-app';
import { EMAIL, signedInPhone } from './phone';

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets queries, animations and the effects that follow them finish. */
export async function settle() {
  for (let round = 0; round < 6; round++) await wait(100);
}

let running;
afterEach(() => (running = undefined));

/** Starts the app on a phone, ending the copy that was running. */
export async function launch(phone) {
  running?.unmount();
  const App = createApp(phone);
  await phone.openSqlite();
  running = render(<App />);
  await settle();
  return phone;
}

/** Starts the app signed in, and taps through to a screen. */
export async function open(dairy, ...taps) {
  const phone = await launch(signedInPhone(dairy));
  await tap(...taps);
  return phone;
}

/** Taps what has this label or text. Of several it takes the last, which is the one in front. */
export async function tap(...names) {
  for (const name of names) {
    const labelled = screen.queryAllByLabelText(name).filter((element) => element.props.onClick);
    fireEvent.press(labelled.at(-1) ?? screen.getAllByText(name).at(-1));
    await settle();
  }
}

export const field = (label) =>
  screen.getAllByLabelText(label).findLast((element) => element.type === 'TextInput');

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) fireEvent.changeText(field(label), text);
  await settle();
}

const KEY_NAMES = { '>': /^(Next|Save)$/, '<': 'Backspace' };

/** Presses keypad keys. `>` is the large key, `<` is backspace, and spaces are for reading. */
export async function keys(pressed) {
  for (const key of pressed.replaceAll(' ', '')) {
    fireEvent.press(screen.getAllByLabelText(KEY_NAMES[key] ?? key).at(-1));
    await wait(0);
  }
  await settle();
}

export async function pickDay(label, day) {
  await tap(new RegExp(`^${label}: `));
  act(() =>
    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date(`${day}T10:00`)),
  );
  await settle();
}

export async function setAppState(state) {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

/** Leaves the app for a while, and comes back. */
export async function beAway(seconds) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await setAppState('active');
  await settle();
}

export async function setNetwork(phone, network) {
  phone.api.network = network;
  await act(async () => phone.networkChanges.emit());
  await settle();
}

export async function signIn({ api }, email = EMAIL) {
  await fill({ Email: email });
  await tap('Send code');
  await fill({ '6-digit code': api.codes.get(email) });
  await tap('Sign in');
}

export const shown = (text) => screen.queryAllByText(text).at(-1) ?? null;
export const labelled = (label) => screen.queryAllByLabelText(label).at(-1) ?? null;
