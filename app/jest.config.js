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

function project(displayName, platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = preset.transform['\\.[jt]sx?$'];
  // Jest's CommonJS loader has no import(), by which the app loads its larger parts.
  const transformer = [babel, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName,
    roots: ['<rootDir>/src'],
    testMatch: [testMatch],
    transform: { '\\.mjs$': transformer, '\\.[jt]sx?$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${publishedUntransformed.join('|')}).*(?<!\\.mjs)$`,
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Tests that draw screens (.tsx) run as each phone. The others run once.
  projects: [
    project('logic', 'ios', '**/*.test.ts'),
    project('ios', 'ios', '**/*.test.tsx'),
    project('android', 'android', '**/*.test.tsx'),
  ],
};
