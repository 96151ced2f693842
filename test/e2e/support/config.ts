import { join } from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

export const sharedConfig: PlaywrightTestConfig = {
  globalSetup: join(import.meta.dirname, 'web-export.ts'),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  expect: { timeout: 10_000 },
};
