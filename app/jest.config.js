const publishedUntransformed = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'nanoid',
];

function project(displayName, platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName,
    roots: ['<rootDir>/src'],
    testMatch: [testMatch],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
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
