// Packages that ship ES modules or JSX, which Babel must transform for Jest.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@iconify-icons',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(platform => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: {name: 'metro', bundler: 'metro', platform},
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
