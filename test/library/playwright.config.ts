import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: '../support/serveApp.ts',
  outputDir: '../../test-results',
  timeout: 300_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
});
