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
  plugins: ['expo-router', 'expo-notifications'],
  // With an Expo project, pushes reach a phone while the app is closed.
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
