import {expect, test as baseTest} from '@playwright/test';

/** Fails any test during which the page logs an error or throws. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const errors: string[] = [];
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export {expect};
