import { defineConfig } from '@playwright/test';
import { sharedConfig } from '../e2e/support/config';

export default defineConfig(sharedConfig, { testMatch: 'screens.spec.ts', timeout: 600_000 });
