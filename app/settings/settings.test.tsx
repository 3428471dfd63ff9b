import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { buildUser } from '@/test/builders';
import { fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

it('applies the chosen palette in the chosen color scheme', async () => {
  await renderApp(createTestDevice(), '/settings/appearance');

  await pressControl('radio', 'Dark');
  await pressControl('radio', 'Mint');

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#D8F7EA' });
});

it('shows a changed name', async () => {
  const device = createTestDevice();
  device.server.stubRoute('PATCH', '/me', ({ body }) => device.server.putRecord('users', buildUser(body)));
  await renderApp(device, '/account');

  await pressButton('Name, Lena');
  await fillField('Name', 'Leni');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Name, Leni' })).toBeOnTheScreen();
});

it('shows a wrong password beside its field when deleting the account', async () => {
  const device = createTestDevice();
  device.server.stubRoute('DELETE', '/me', () => buildErrorResponse(403, 'wrong_password'));
  await renderApp(device, '/account/delete');

  await fillField('Password', 'wrong');
  await pressButton('Delete for good');

  expect(screen.getByText('This password is not right.')).toBeOnTheScreen();
});

it('hands the export to the share sheet', async () => {
  const device = createTestDevice();
  device.server.stubRoute('GET', '/me/export', () => ({ notes: [] }));
  await renderApp(device, '/account/data');

  await pressButton('Export my data');

  expect(device.files.sharedFiles).toMatchObject([{ name: 'ranzen-export.json' }]);
});
