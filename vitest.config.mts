import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const inProject = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: {
    extensions: ['.web.ts', '.mjs', '.js', '.mts', '.ts', '.tsx', '.json'],
    alias: {
      '@': inProject('src'),
      '@kingstinct/react-native-healthkit': inProject('fakes/healthkit'),
      'expo-iap': inProject('fakes/expo-iap'),
    },
  },
  test: {
    include: ['{src,fakes,modules,scripts,bench,bin,test}/**/*.test.ts'],
    testTimeout: 120_000,
  },
});
