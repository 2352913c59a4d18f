import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../build/test-results',
  globalSetup: '../e2e/support/globalSetup.ts',
  timeout: 240_000,
  use: { contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    {
      name: 'german-small',
      use: { locale: 'de-DE', viewport: { width: 320, height: 568 } },
    },
  ],
});
