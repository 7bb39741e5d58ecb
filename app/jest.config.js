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

function project(displayName, platform, options) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babel, babelOptions] = preset.transform['\\.[jt]sx?$'];
  // Jest's CommonJS loader has no import(), by which the app loads its larger parts.
  const transformer = [babel, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName,
    roots: ['<rootDir>/src'],
    transform: { '\\.mjs$': transformer, '\\.[jt]sx?$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${publishedUntransformed.join('|')}).*(?<!\\.mjs)$`,
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    ...options,
  };
}

const screens = {
  testMatch: ['**/*.test.tsx'],
  globalSetup: '<rootDir>/src/testing/start-server.ts',
  globalTeardown: '<rootDir>/src/testing/stop-server.ts',
};

module.exports = {
  testTimeout: 300_000,
  // Tests that draw screens (.tsx) run as each phone. The others run once.
  projects: [
    project('logic', 'ios', { testMatch: ['**/*.test.ts'] }),
    project('ios', 'ios', screens),
    project('android', 'android', screens),
  ],
};
