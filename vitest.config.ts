import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev}/**/*.test.ts'],
    globalSetup: 'dev/server/testSetup.ts',
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
