import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// React Navigation and FlashList set state from timers, which would otherwise fire outside `act` at random moments.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] });
setUpTests();
configure({ asyncUtilTimeout: 15_000 });

// The preset reports a `fontScale` of 2, which would test only the layout for large text.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// A console error or warning fails the test that caused it.
const consoleMessages = [];
beforeEach(() => {
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
