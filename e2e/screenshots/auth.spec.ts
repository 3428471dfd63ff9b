import { fillField, getVisibleText, pressButton } from '../support/pageActions';
import { expect, test } from '../support/screenshotFixtures';

test('sign-in', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(null);
  await expect(getVisibleText(page, t('auth.tagline'))).toBeVisible();
  await captureScreen(page, 'sign-in');
  await fillField(page, t('auth.email'), 'mia.schneider@example.org');
  await fillField(page, t('auth.password'), 'wrong password');
  await pressButton(page, t('auth.signIn'));
  await expect(getVisibleText(page, t('auth.errors.invalid_credentials'))).toBeVisible();
  await captureScreen(page, 'sign-in-error');
});

test('sign-up with errors', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(null, '/sign-up');
  await pressButton(page, t('auth.signUp'));
  await expect(getVisibleText(page, t('auth.termsRequired'))).toBeVisible();
  await captureScreen(page, 'sign-up-errors');
});

test('password reset', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(null, '/reset-password');
  await fillField(page, t('auth.email'), 'mia.schneider@example.org');
  await captureScreen(page, 'reset-request');
  await pressButton(page, t('auth.sendCode'));
  await expect(getVisibleText(page, t('auth.savePassword'))).toBeVisible();
  await captureScreen(page, 'reset-password');
});

test('expired verification link', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(null, '/verify-email/expired');
  await expect(getVisibleText(page, t('auth.verifyFailedTitle'))).toBeVisible();
  await captureScreen(page, 'verify-expired');
});

test('unknown URL', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(null, '/unknown');
  await expect(getVisibleText(page, t('shell.notFoundTitle'))).toBeVisible();
  await captureScreen(page, 'not-found');
});
