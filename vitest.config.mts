import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev,test}/**/*.test.ts'],
    setupFiles: ['test/seed-properties.ts'],
    // Each worker opens connection pools of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: availableParallelism() >= 4 ? 3 : 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
