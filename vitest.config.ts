import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev,test}/**/*.test.ts'],
    globalSetup: ['test/server/template-database.ts'],
    // Loading the server afresh for each file would take longer than its tests do.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
