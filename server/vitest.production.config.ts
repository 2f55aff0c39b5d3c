import { defineConfig } from 'vitest/config';

/** Tests of the compiled server as separate processes. They need `npm run build`, openssl and nginx. */
export default defineConfig({
  test: {
    include: ['test/production/*.test.ts'],
    fileParallelism: false,
    testTimeout: 60_000,
    hookTimeout: 30 * 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
