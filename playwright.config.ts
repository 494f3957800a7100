import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/findChromium';

const port = Number(process.env.PORT ?? 5183);

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  tsconfig: './tsconfig.json',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    // A bundle loads much faster than the dev server's modules, and development mode keeps React's warnings.
    command: `npm run dev -- build --mode development --logLevel error && npm run dev -- preview --port ${port} --strictPort`,
    env: {NODE_ENV: 'development'},
    timeout: 300_000,
    cwd: __dirname,
    port,
    reuseExistingServer: !process.env.CI,
  },
});
