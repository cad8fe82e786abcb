import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{core,server,providers,faults,dev}/**/*.test.ts'],
    globalSetup: 'test/support/template-database.ts',
    // Each worker runs servers with their own pools, within PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    // A worker imports the server once rather than for each file, so tests must restore globals.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
  },
});
