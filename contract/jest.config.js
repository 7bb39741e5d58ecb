export default {
  transform: { '\\.[jt]s$': '@swc/jest' },
  roots: ['src'],
  setupFiles: ['./src/testing/seed.ts'],
};
