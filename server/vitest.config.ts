import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

// More servers at once could exceed PostgreSQL's default limit of 100 connections.
const MAX_WORKER_COUNT = 3;

/** The tests over the route table take longest, so they start first. */
class RoutesFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const getPriority = (file: TestSpecification) =>
      Number(file.moduleId.includes('/test/routes/'));
    return (await super.sort(files)).sort(
      (first, second) => getPriority(second) - getPriority(first),
    );
  }
}

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/production/**'],
    globalSetup: 'test/support/global-setup.ts',
    // Each file has its own database and application, so files can share the loaded modules.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    execArgv: ['--max-semi-space-size=64'],
    sequence: { sequencer: RoutesFirstSequencer },
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
