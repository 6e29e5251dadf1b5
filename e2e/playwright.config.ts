import {defineConfig} from '@playwright/test';
import {TIME_ZONE} from '../server/test/support/campus';
import {findChromium} from './support/findChromium';

export default defineConfig({
  testDir: 'tests',
  outputDir: 'test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: ['--font-render-hinting=none']},
  },
});
