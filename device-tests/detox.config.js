const { relayPort: PORT } = require('./package.json').config;

// Release builds hold their bundle, so the app starts with no Metro and no network.
const inApp = (...commands) =>
  [
    'cd ../app',
    `export APP_VARIANT=development EXPO_PUBLIC_API_URL=http://localhost:${PORT}`,
    ...commands,
  ].join(' && ');

module.exports = {
  testRunner: { args: { $0: 'jest', config: 'jest.config.js' }, jest: { setupTimeout: 300_000 } },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: '../app/ios/build/Build/Products/Release-iphonesimulator/LeadsDev.app',
      build: inApp(
        'npx expo prebuild --platform ios',
        'xcodebuild -workspace ios/LeadsDev.xcworkspace -scheme LeadsDev -configuration Release -sdk iphonesimulator -derivedDataPath ios/build',
      ),
    },
    android: {
      type: 'android.apk',
      binaryPath: '../app/android/app/build/outputs/apk/release/app-release.apk',
      build: inApp(
        // No prebuild here, which would undo the instrumentation that docs/testing.md asks for.
        'cd android',
        './gradlew :app:assembleRelease :app:assembleAndroidTest -DtestBuildType=release',
      ),
      reversePorts: [PORT],
    },
  },
  devices: {
    ios: { type: 'ios.simulator', device: { type: process.env.SIMULATOR ?? 'iPhone 16' } },
    android: { type: 'android.attached', device: { adbName: '.*' } },
  },
  configurations: {
    ios: { app: 'ios', device: 'ios' },
    android: { app: 'android', device: 'android' },
  },
};
