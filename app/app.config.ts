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
  plugins: ['expo-router'],
};

export default config;
