import type { Page } from '@playwright/test';
import { pressButton } from './pageActions';

/** Presses `buttonName` and answers its file dialog with a CSV file of `lines`. */
export async function chooseCsvFile(page: Page, buttonName: string, name: string, lines: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(`\ufeff${lines.join('\r\n')}`) });
}
