import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, Linking, Platform, type AppStateStatus } from 'react-native';
import type { TestInstance } from 'test-renderer';
import { actAndSettle } from './renderApp';

/** Searches upwards from `element`, because the screen behind a sheet can have a Done button too. */
function getNearestDoneButton(element: TestInstance | null): TestInstance {
  if (!element) {
    throw new Error('No ancestor of the picker contains a Done button');
  }
  return within(element).queryByRole('button', { name: 'Done' }) ?? getNearestDoneButton(element.parent);
}

/** Chooses `date` in the open picker: Android's dialog, or the sheet on iOS. */
export async function choosePickerValue(date: Date): Promise<void> {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() } };
  if (Platform.OS === 'android') {
    await actAndSettle(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.(event, date));
    return;
  }
  for (const picker of screen.container.queryAll(({ type }) => type === 'DateTimePicker')) {
    await fireEvent(picker, 'valueChange', event, date);
    await fireEvent.press(getNearestDoneButton(picker));
  }
  await actAndSettle();
}

export function changeAppState(appState: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState).addEventListener.mock;
  const activeCalls = calls.filter((_call, index) => {
    const result = results[index];
    return result?.type === 'return' && jest.mocked(result.value).remove.mock.calls.length === 0;
  });
  return actAndSettle(() => activeCalls.forEach(([, listener]) => listener(appState)));
}

/** Hands `url` to the running app, as the system does when the user taps a link. */
export function openLink(url: string): Promise<void> {
  return actAndSettle(() => jest.mocked(Linking).addEventListener.mock.lastCall?.[1]({ url }));
}
