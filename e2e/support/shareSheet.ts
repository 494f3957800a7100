import type {Download, Page} from '@playwright/test';
import type {LibraryItemKind} from 'src/domain/library/types';
import type {ExportFormat, MediaFormat} from 'src/features/export/types';
import {createLocalization} from 'src/i18n';
import type {Translate} from 'src/i18n/types';
import {getVisibleText, tapButton, tapRadio} from './app';

const EXPORT_TIMEOUT_MS = 90_000;
const translateToEnglish = createLocalization('en').translate;

export function tapFormat(
  page: Page,
  format: ExportFormat,
  t: Translate = translateToEnglish,
): Promise<void> {
  return getVisibleText(page, t(`sharing.formats.${format}.title`)).tap();
}

/** Chooses `format` in the open Share sheet, and waits for the result. */
export async function exportMedia(
  page: Page,
  format: MediaFormat,
  t: Translate = translateToEnglish,
): Promise<void> {
  await tapFormat(page, format, t);
  await getVisibleText(page, t(`sharing.formats.${format}.ready`)).waitFor({
    timeout: EXPORT_TIMEOUT_MS,
  });
}

/** Shares the finished export, and returns its first file, which the preview downloads. */
export async function shareMedia(page: Page): Promise<Download> {
  const download = page.waitForEvent('download');
  await tapButton(page.getByTestId('sheet'), 'Share');
  return download;
}

/** Opens the Share sheet from the menu of an item that Home lists. */
export async function openShareSheet(
  page: Page,
  kind: LibraryItemKind,
  title: string,
  t: Translate = translateToEnglish,
): Promise<void> {
  await tapRadio(page, t(`home.tabs.${kind}`));
  await tapButton(page, t('home.card.menu', {title}));
  await tapButton(page, t('common.share'));
}
