const NATIVE_ONLY_MODULES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  'react-native-background-fetch',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-image',
  'react-native-quick-crypto',
  'react-native-vision-camera',
  'react-native-vision-camera-barcode-scanner',
  'react-native-watch-connectivity',
  'react-native-webview',
];
const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Shipped code never imports dev/.' };
const NATIVE_ADAPTER_IMPORTS = {
  group: [...NATIVE_ONLY_MODULES, '**/platform/native/**'],
  message: 'Only src/platform/native imports native modules. Use Services instead.',
};

const SCREEN_IMPORTS = {
  group: ['**/screens/**'],
  message: 'Shared code never imports a screen.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'server/', 'build/', 'dist/', '**/generated*'],
  rules: {
    // React Navigation and FlashList take components as props.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, NATIVE_ADAPTER_IMPORTS] }],
      },
    },
    {
      files: ['src/{api,components,hooks,platform,session,store,theme,utils}/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [DEV_IMPORTS, NATIVE_ADAPTER_IMPORTS, SCREEN_IMPORTS] },
        ],
      },
    },
    {
      files: ['src/platform/native/**', 'index.js'],
      rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
    },
    {
      files: ['dev/**', 'e2e/**', 'benchmarks/**', 'webviews/**'],
      env: { browser: true, node: true },
    },
  ],
};
