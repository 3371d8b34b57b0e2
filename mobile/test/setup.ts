import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';

// Only native modules are mocked. All of our code runs as it ships.
jest.requireActual('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

let warnings = [];

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-07T07:30:00+05:30'),
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'],
  });
  warnings = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
  }
});

afterEach(() => {
  expect(warnings).toEqual([]);
});
