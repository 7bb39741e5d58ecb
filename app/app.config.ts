import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import { require as requireTypeScript } from 'tsx/cjs/api';

// Expo compiles this file, but nothing that it imports.
const { LINKED_PREFIXES } = requireTypeScript('@leads/contract/phones/links', __filename);

const { env } = process;
const ACCENT = '#8A1C2B';
const isDevelopment = env.APP_VARIANT === 'development';
const id = (env.APP_ID || 'com.example.projectleads') + (isDevelopment ? '.dev' : '');
const linkHost = env.APP_LINK_HOST;

// Without these a build would succeed, and then be of no use.
if (env.EAS_BUILD && !isDevelopment) {
  if (!env.APP_ID) throw new Error('Set APP_ID to your bundle id, such as com.yourfirm.leads');
  if (!env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error("Set EXPO_PUBLIC_API_URL to the server's https:// address");
  }
}

const config: ExpoConfig = {
  name: isDevelopment ? 'Leads Dev' : 'Project Leads',
  slug: 'construction-project-leads',
  scheme: 'leads',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    associatedDomains: linkHost
      ? [`applinks:${linkHost}`, `webcredentials:${linkHost}`]
      : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
      ...(isDevelopment && {
        NSLocalNetworkUsageDescription: 'To reach a development server on this network.',
      }),
    },
  },
  android: {
    package: id,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    googleServicesFile: env.GOOGLE_SERVICES_JSON,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINKED_PREFIXES.map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  web: { output: 'single' },
  // With an Expo project, pushes reach a phone while the app is closed.
  extra: { eas: { projectId: env.EAS_PROJECT_ID } },
  plugins: [
    'expo-router',
    '@rnmapbox/maps',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#141416' },
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: ACCENT, defaultChannel: 'default' },
    ],
    // Its rules also keep saved data out of Android's phone-to-phone transfer, which ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'To show the projects and companies around you. Your location is never stored.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    // Uploads source maps during a native build.
    ...(env.SENTRY_PROJECT ? ['@sentry/react-native/expo'] : []),
  ],
};

function withPlainHttpInDevelopment(base: ExpoConfig): ExpoConfig {
  return withAndroidManifest(base, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = String(isDevelopment);
    return mod;
  });
}

export default withPlainHttpInDevelopment(config);
