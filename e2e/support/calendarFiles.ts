import type { Page } from '@playwright/test';
import { pressButton } from './pageActions';

/** Presses the button that starts with `buttonText`, and answers its file dialog with one of the server's samples. */
export async function chooseCalendarFile(page: Page, buttonText: string, sampleName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, new RegExp(`^${buttonText}`));
  await (await fileChooser).setFiles(`server/src/calendarImport/fixtures/${sampleName}`);
}
