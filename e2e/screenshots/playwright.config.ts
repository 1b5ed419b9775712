import { defineConfig } from '@playwright/test';
import { browserOptions } from '../support/browser';

const smallViewport = { width: 320, height: 568 };

export default defineConfig({
  testMatch: 'capture.ts',
  outputDir: '../output/screenshots',
  globalSetup: '../support/startPreview.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  reporter: 'dot',
  expect: { timeout: 15_000 },
  use: { ...browserOptions, actionTimeout: 15_000 },
  projects: [
    { name: 'en', metadata: { language: 'en' } },
    { name: 'am', metadata: { language: 'am' } },
    { name: 'am-small', metadata: { language: 'am' }, use: { viewport: smallViewport } },
    { name: 'om-small', metadata: { language: 'om' }, use: { viewport: smallViewport } },
    {
      name: 'large-text',
      testMatch: 'captureLargeText.ts',
      metadata: { language: 'om' },
      use: { viewport: smallViewport },
    },
    { name: 'states', testMatch: 'captureStates.ts' },
    { name: 'forms', testMatch: 'captureForms.ts' },
    { name: 'accessibility', testMatch: 'checkAccessibility.ts' },
  ],
});
