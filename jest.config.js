const preset = require('jest-expo/ios/jest-preset');

/** Published as ES modules or JSX only. */
const UNCOMPILED = ['@maplibre', '@shopify', '@wuba', 'echarts', 'zrender', 'lucide-react-native'];
const [ignored, ...alsoIgnored] = preset.transformIgnorePatterns;

// Screen tests under the iOS preset. Everything that renders nothing is tested by Vitest.
module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@kingstinct/react-native-healthkit$': '<rootDir>/fakes/healthkit',
    '^(expo-iap|expo-sqlite)$': '<rootDir>/fakes/$1',
  },
  transform: {
    '\\.m?[jt]sx?$': preset.transform['\\.[jt]sx?$'],
    '\\.(pmtiles|pbf)$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    ignored.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
    ...alsoIgnored,
  ],
  setupFiles: ['<rootDir>/test/ios/native-side.js'],
  cacheDirectory: '<rootDir>/.cache/jest',
  testTimeout: 180_000,
};
