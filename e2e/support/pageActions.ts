import type { Locator, Page } from '@playwright/test';
import type { TestUser } from './testData';

/** Unlike `getByText`, leaves out the hidden tabs, which mount in the background at a time of their own. */
export function getVisibleText(root: Page | Locator, text: string | RegExp, options?: { exact: boolean }): Locator {
  return root.getByText(text, options).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function signIn(page: Page, { email, password }: Pick<TestUser, 'email' | 'password'>): Promise<void> {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Makes the API unreachable while the app's own files still load. The returned function restores it. */
export async function blockApi(page: Page, apiUrl: string): Promise<() => void> {
  let isBlocked = true;
  await page.context().route(`${apiUrl}/**`, (route) => (isBlocked ? route.abort() : route.continue()));
  await page.context().routeWebSocket(/\/ws\?/, (socket) => (isBlocked ? socket.close() : socket.connectToServer()));
  return () => {
    isBlocked = false;
  };
}
