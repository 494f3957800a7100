import path from 'node:path';
import {test as baseTest} from 'e2e/support/test';
import {createLocalization} from 'src/i18n';
import {resolveLanguage} from 'src/i18n/languages';
import type {Translate} from 'src/i18n/types';
import {findClippedTexts} from './findClippedTexts';

/** Longer than a sheet's opening animation. */
const SETTLE_MS = 600;

interface Fixtures {
  /** Translates into the project's language. */
  t: Translate;
  captureScreen(name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  t: ({locale}, provide) =>
    provide(createLocalization(resolveLanguage([String(locale)])).translate),
  captureScreen: ({page}, provide, {project}) =>
    provide(async name => {
      await page.waitForTimeout(SETTLE_MS);
      await page.waitForFunction(() =>
        Array.from(document.querySelectorAll('[data-testid="sheet"]')).every(
          sheet => sheet.getBoundingClientRect().top < innerHeight - 100,
        ),
      );
      // A user's long title may be shortened on purpose, so these are listed for review and fail nothing.
      for (const text of await findClippedTexts(page)) {
        console.log(
          `clipped in ${project.name}/${name}: ${JSON.stringify(text)}`,
        );
      }
      await page.screenshot({
        path: path.join(
          __dirname,
          '../../screenshots',
          project.name,
          `${name}.png`,
        ),
      });
    }),
});
