import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Route Heatmap',
  slug: 'workout-route-heatmap',
  scheme: 'routeheatmap',
  platforms: ['ios', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'com.example.routeheatmap' },
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { baseUrl: process.env.BASE_PATH },
};

export default config;
