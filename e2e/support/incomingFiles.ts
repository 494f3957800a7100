import type {Locator, Page} from '@playwright/test';

/** Delivers one file for each of `texts` at once, as the operating system's open-with would. */
export async function receiveFiles(
  page: Page,
  ...texts: string[]
): Promise<void> {
  await page.waitForFunction(() => window.preview);
  await page.evaluate(
    contents =>
      contents.forEach(content =>
        window.preview.receiveFile(new File([content], 'attachment.bin')),
      ),
    texts,
  );
}

/** Taps `control`, then picks the file at `filePath` in the picker that opens. */
export async function pickFile(
  control: Locator,
  filePath: string,
): Promise<void> {
  const chooser = control.page().waitForEvent('filechooser');
  await control.tap();
  await (await chooser).setFiles(filePath);
}
