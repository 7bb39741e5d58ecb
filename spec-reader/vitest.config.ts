import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { globals: true, setupFiles: ['../contract/src/testing/seed.ts'], testTimeout: 30_000 },
});
