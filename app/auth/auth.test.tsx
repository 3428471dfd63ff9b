import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@/dev/fakes/inMemoryServer';
import { FacebookLoginError } from '@/services/facebookLogin';
import { buildTask, buildUser } from '@/test/builders';
import { actAndSettle, fillField, pressButton, pressControl, renderApp } from '@/test/renderApp';
import { createTestDevice } from '@/test/testDevice';

const AUTH_RESULT = { token: 'token', user: buildUser() };

async function renderSignedOut(path, requestAccessToken) {
  const device = createTestDevice({ isSignedIn: false });
  device.services.facebookLogin = requestAccessToken ? { requestAccessToken } : null;
  device.server.stubRoute('POST', '/auth/sign-in', () => AUTH_RESULT);
  await renderApp(device, path);
  return device;
}

async function submitSignIn() {
  await fillField('E-mail', 'lena@example.org');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

describe('sign-in', () => {
  it('leads to the class picker', async () => {
    await renderSignedOut();

    await submitSignIn();

    expect(await screen.findByText('Your classes')).toBeOnTheScreen();
  });

  it('keeps the input when the server is unreachable', async () => {
    const { server } = await renderSignedOut();
    server.setReachable(false);

    await submitSignIn();
    await screen.findByText(/This needs a connection/);

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('lena@example.org');
  });

  it('switches the language', async () => {
    await renderSignedOut();

    await pressButton('English');
    await pressControl('radio', 'Deutsch');

    expect(screen.getByRole('button', { name: 'Anmelden' })).toBeOnTheScreen();
  });

  it("shows the operator's legal notice without a session", async () => {
    const { server } = await renderSignedOut();
    server.stubRoute('GET', '/operator', () => ({
      name: 'Förderverein',
      postalAddress: 'Weg 1',
      email: 'a@example.org',
    }));

    await pressButton('Legal notice');

    expect(await screen.findByText('Förderverein')).toBeOnTheScreen();
  });
});

it('requires the terms on sign-up', async () => {
  await renderSignedOut('/sign-up');

  await pressButton('Create account');

  expect(screen.getByText('Please confirm this to create an account.')).toBeOnTheScreen();
});

it('returns from the reset code to the typed e-mail address', async () => {
  const { server } = await renderSignedOut();
  server.stubRoute('POST', '/auth/password-reset-requests', () => undefined);
  await pressButton('Forgot password?');
  await fillField('E-mail', 'lena@exampel.org');
  await pressButton('Send code');

  await pressButton('Back');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('lena@exampel.org');
});

describe('Facebook', () => {
  it('is hidden until it is configured', async () => {
    await renderSignedOut();
    await screen.findByRole('button', { name: 'Sign in' });

    expect(screen.queryByText(/Facebook/)).toBeNull();
  });

  it('creates an account after consent', async () => {
    const { server } = await renderSignedOut(undefined, () => Promise.resolve('facebook-token'));
    server.stubRoute('POST', '/auth/facebook', ({ body }) =>
      body.acceptedTerms ? AUTH_RESULT : buildErrorResponse(403, 'terms_required'),
    );

    await pressButton('Continue with Facebook');
    await pressControl('checkbox', /I accept/);
    await pressButton('Create account with Facebook');

    expect(await screen.findByText('Your classes')).toBeOnTheScreen();
  });

  it.each([
    ['is cancelled', () => Promise.resolve(undefined)],
    ['fails', () => Promise.reject(new FacebookLoginError('unreachable'))],
  ])('leaves the e-mail form usable when it %s', async (_description, requestAccessToken) => {
    await renderSignedOut(undefined, requestAccessToken);
    await pressButton('Continue with Facebook');

    await submitSignIn();

    expect(await screen.findByText('Your classes')).toBeOnTheScreen();
  });
});

describe('the session', () => {
  it('returns to Sign-in when the socket reports a rejected token', async () => {
    const device = createTestDevice();
    await renderApp(device);

    await actAndSettle(() => device.server.socket.closeAll(4401));

    expect(await screen.findByText('Please sign in again. Unsent changes are kept.')).toBeOnTheScreen();
  });

  it('warns about unsent changes before signing out', async () => {
    const device = createTestDevice();
    device.server.putRecord('tasks', buildTask());
    await renderApp(device);
    await actAndSettle(() => device.server.setReachable(false));
    await pressControl('checkbox', 'Done: p. 42');

    await pressControl('tab', 'More');
    await pressButton('Sign out');

    expect(screen.getByText(/1 change has not been sent yet/)).toBeOnTheScreen();
  });

  it('warns about a chat draft before signing out', async () => {
    await renderApp(createTestDevice(), '/chat');
    await fillField('Message to 7b', 'Who has my pen?');

    await pressControl('tab', 'More');
    await pressButton('Sign out');

    expect(screen.getByText(/Signing out deletes it/)).toBeOnTheScreen();
  });

  it('does not warn about a letter that was left empty', async () => {
    await renderApp(createTestDevice(), '/letters/new');
    await pressButton('Back');

    await pressControl('tab', 'More');
    await pressButton('Sign out');

    expect(screen.getByText(/They stay in your account\.$/)).toBeOnTheScreen();
  });
});
