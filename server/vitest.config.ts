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
    // The files of a worker share its loaded modules and its server.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    execArgv: ['--max-semi-space-size=64'],
    sequence: { sequencer: RoutesFirstSequencer },
    // These only end a test that hangs. They allow for other suites on the same cores.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
    slowTestThreshold: 10_000,
  },
});
