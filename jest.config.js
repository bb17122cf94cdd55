// Screen tests under the iOS preset. Everything that renders nothing is tested by Vitest.
module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testTimeout: 180_000,
};
