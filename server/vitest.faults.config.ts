import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/faults/*.test.ts'],
    globalSetup: 'src/faults/testing/global-setup.ts',
    // These mostly wait.
    maxWorkers: 6,
    testTimeout: 400_000,
    hookTimeout: 120_000,
  },
});
