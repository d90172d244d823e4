const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'phosphor-react-native',
  'cheap-ruler',
  'flatbush',
  'flatqueue',
  'd3-',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>'],
  testMatch: ['<rootDir>/{src,test,dev,scripts}/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/.*/dist/'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
  testTimeout: 60_000,
  // The app has no shutdown path, so its retry timers outlive the last test.
  forceExit: true,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
