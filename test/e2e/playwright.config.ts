import { defineConfig } from '@playwright/test';
import { sharedConfig } from './support/config';

export default defineConfig(sharedConfig, { testMatch: '*.spec.ts', timeout: 90_000 });
