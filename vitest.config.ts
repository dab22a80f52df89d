import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev}/**/*.test.ts'],
    globalSetup: 'dev/server/testSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
