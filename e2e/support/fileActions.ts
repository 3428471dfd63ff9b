import type { Page } from '@playwright/test';
import { pressButton } from './pageActions';

/** Presses the button that opens the browser's file dialog, and chooses a PDF of `sizeBytes`. */
export async function choosePdf(page: Page, buttonName: string, name: string, sizeBytes = 2048): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.alloc(sizeBytes, '%PDF-1.4\n') });
}
