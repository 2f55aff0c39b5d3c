import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// More servers at once could exceed PostgreSQL's default limit of 100 connections.
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/production/**'],
    globalSetup: 'test/support/global-setup.ts',
    // Each file has its own database and application, so files can share the loaded modules.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
