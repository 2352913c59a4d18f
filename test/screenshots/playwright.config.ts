import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const { launchOptions } = baseConfig.use;

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../build/test-results',
  globalSetup: '../e2e/support/globalSetup.ts',
  timeout: 240_000,
  use: { contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    {
      name: 'german-small',
      use: { locale: 'de-DE', viewport: { width: 320, height: 568 } },
    },
    {
      name: 'large-text',
      use: {
        launchOptions: {
          ...launchOptions,
          // Twice the browser's default font size, which the preview treats as 200% text size.
          args: [...launchOptions.args, '--blink-settings=defaultFontSize=32'],
        },
      },
    },
    { name: 'dark', use: { colorScheme: 'dark' } },
  ],
});
