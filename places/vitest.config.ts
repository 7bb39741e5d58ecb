import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { setupFiles: ['../contract/src/testing/seed.ts'], testTimeout: 30_000 },
});
