const publishedUntransformed = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@shopify/flash-list',
  'standard-navigation',
  'nanoid',
];

function project(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babel, babelOptions] = preset.transform['\\.[jt]sx?$'];
  // Jest's CommonJS loader has no import(), by which the app loads its larger parts.
  const transformer = [
    babel,
    { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [testMatch],
    roots: ['<rootDir>/src'],
    transform: { '\\.mjs$': transformer, '\\.[jt]sx?$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${publishedUntransformed.join('|')}).*(?<!\\.mjs)$`,
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = {
  testTimeout: 300_000,
  globalSetup: '<rootDir>/src/testing/start-server.ts',
  globalTeardown: '<rootDir>/src/testing/stop-server.ts',
  // Tests that draw screens (.tsx) run as each phone, and the others once. Each project
  // transforms React Native anew, so the others have none of their own.
  projects: [project('ios', '**/*.test.ts?(x)'), project('android', '**/*.test.tsx')],
};
