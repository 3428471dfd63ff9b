import { openAuthSessionAsync } from 'expo-web-browser';
import { createFacebookLogin, FacebookLoginError } from './facebookLogin';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { facebookAppId: '123', facebookGraphVersion: 'v26.0' } } }));
jest.mock('expo-web-browser', () => ({ maybeCompleteAuthSession: jest.fn(), openAuthSessionAsync: jest.fn() }));

const login = createFacebookLogin('https://app.example.org');

function stubRedirect(fragment) {
  openAuthSessionAsync.mockImplementation(async (dialogUrl, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}#${fragment}&state=${new URL(dialogUrl).searchParams.get('state')}`,
  }));
}

it('returns the token of the redirect', async () => {
  stubRedirect('access_token=token-1');

  expect(await login.requestAccessToken()).toBe('token-1');
});

it('returns no token when the user declines', async () => {
  stubRedirect('error=access_denied');

  expect(await login.requestAccessToken()).toBeUndefined();
});

it('returns no token when the user closes the dialog', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await login.requestAccessToken()).toBeUndefined();
});

it('rejects for any other error', async () => {
  stubRedirect('error=server_error');

  await expect(login.requestAccessToken()).rejects.toThrow(FacebookLoginError);
});
