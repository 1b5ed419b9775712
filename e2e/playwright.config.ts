import { defineConfig } from '@playwright/test';
import { browserOptions } from './support/browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: 'output/results',
  globalSetup: './support/startSystem.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...browserOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
