import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

export const sharedConfig: PlaywrightTestConfig = {
  globalSetup: join(import.meta.dirname, 'web-export.ts'),
  fullyParallel: true,
  // Each has a server with its own connection pool, and PostgreSQL allows 100 connections by default.
  workers: availableParallelism() >= 4 ? 3 : 2,
  reporter: 'list',
  expect: { timeout: 10_000 },
};
