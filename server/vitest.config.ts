import { defineConfig } from 'vitest/config';

const realData = 'src/real-data/**/*.test.ts';

export default defineConfig({
  test: {
    // The checks on real files run alone, and only when REAL_DATA names their folder.
    ...(process.env.REAL_DATA
      ? { include: [realData] }
      : { include: ['src/**/*.test.ts'], exclude: [realData, 'src/faults/**'] }),
    globalSetup: 'src/testing/global-setup.ts',
    setupFiles: '../contract/src/testing/seed.ts',
    // These only end a hang, so they allow for a small machine that runs all of CI at once.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
