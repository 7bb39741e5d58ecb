import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Project Leads',
  slug: 'construction-project-leads',
  scheme: 'leads',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'com.example.projectleads', supportsTablet: true },
  android: { package: 'com.example.projectleads' },
  web: { output: 'single' },
  // With an Expo project, pushes reach a phone while the app is closed.
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    'expo-router',
    'expo-notifications',
    '@rnmapbox/maps',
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
  ],
};

export default config;
