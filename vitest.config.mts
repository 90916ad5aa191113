import {defineConfig} from 'vitest/config';

export default defineConfig({
  cacheDir: '.data/vitest',
  test: {
    include: ['test/{unit,api}/**/*.test.ts'],
    setupFiles: ['test/support/seedProperties.ts'],
    // Most tests wait on PostgreSQL, so three workers suit two cores; many more would exhaust its connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 90_000,
    expect: {poll: {timeout: 20_000}},
  },
});
