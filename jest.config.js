const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'nanoid',
  // refractor and its dependencies
  'refractor',
  'hast[^/]*',
  'parse-entities',
  'property-information',
  '[^/]*-separated-tokens',
  'character-[^/]*',
  'decode-named-character-reference',
  'is-(alphanumerical|alphabetical|decimal|hexadecimal)',
];

const PROJECT_CONFIG = {
  preset: '@react-native/jest-preset',
  roots: ['src', '__tests__'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['./dev/testing/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...PROJECT_CONFIG, displayName: 'ios', globals: { EXPECTED_PLATFORM: 'ios' } },
    {
      ...PROJECT_CONFIG,
      displayName: 'android',
      globals: { EXPECTED_PLATFORM: 'android' },
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['**/__tests__/App.test.tsx', '**/__tests__/hooks/useLayout.test.tsx'],
    },
  ],
};
