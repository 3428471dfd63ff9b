import { render, screen } from '@testing-library/react-native';
import { i18n } from '@/locales/i18n';
import { choosePickerValue } from '@/test/deviceEvents';
import { pressButton } from '@/test/renderApp';
import { DateTimeInput } from './DateTimeInput';

async function renderInput(language, props) {
  await i18n.changeLanguage(language);
  await render(<DateTimeInput label="Start" {...props} />);
}

it.each([
  ['de', 'date', '2027-01-08', 'Start: Fr., 8. Jan. 2027'],
  ['en', 'date', '2027-01-08', 'Start: Fri, 8 Jan 2027'],
  ['en', 'time', '18:05', 'Start: 18:05'],
])('formats its value in the language %s for the mode %s', async (language, mode, value, expectedName) => {
  await renderInput(language, { mode, value });

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it.each([
  ['date', '2027-01-08', '2027-03-01'],
  ['time', '18:00', '00:05'],
])("reports the picked %s in the device's time zone", async (mode, value, expectedValue) => {
  const onChange = jest.fn();
  await renderInput('en', { mode, value, onChange });
  await pressButton(/^Start/);

  await choosePickerValue(new Date(2027, 2, 1, 0, 5));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
