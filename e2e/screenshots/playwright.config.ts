import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {LANGUAGE_CODES} from 'src/i18n/languages';
import baseConfig from '../../playwright.config';

const VIEWPORTS = {
  small: {width: 320, height: 568},
  phone: {width: 390, height: 844},
  landscape: {width: 844, height: 390},
  tablet: {width: 1024, height: 768},
};

export default defineConfig({
  ...baseConfig,
  testDir: __dirname,
  testIgnore: [],
  tsconfig: path.join(__dirname, '../../tsconfig.json'),
  projects: [
    ...Object.entries(VIEWPORTS).map(([name, viewport]) => ({
      name,
      use: {viewport},
    })),
    ...LANGUAGE_CODES.filter(code => code !== 'en').map(code => ({
      name: `small-${code}`,
      use: {viewport: VIEWPORTS.small, locale: code},
    })),
  ],
});
