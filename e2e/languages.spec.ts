import {getVisibleText, openApp, tapButton, tapRadio} from 'e2e/support/app';
import {expect, test} from './support/test';

test.use({locale: 'pt-BR'});

test('the app follows the device, and a language chosen in Settings persists', async ({
  page,
}) => {
  await openApp(page);
  await tapButton(page, 'Ajustes');
  await tapRadio(page, '日本語');
  await expect(getVisibleText(page, '設定')).toBeVisible();

  await page.reload();
  await tapButton(page, 'サンプル練習を見る');
  await expect(getVisibleText(page, '3色ロンド')).toBeVisible();
});
