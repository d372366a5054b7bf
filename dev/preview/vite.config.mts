import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin, transformWithEsbuild } from 'vite';

import { createHostProxy } from './hostProxy';

// Dependencies ship their browser builds as .web files. Moggy's own code has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const UNCOMPILED_PACKAGES = /node_modules\/(react-native-|@react-native|@shopify).*\.js$/;

/** React Native packages publish JSX in .js files. */
function compileDependencyJsx(): Plugin {
  return {
    name: 'compile-dependency-jsx',
    apply: 'build',
    enforce: 'pre',
    transform: (code, id) =>
      UNCOMPILED_PACKAGES.test(id) && !id.startsWith('\0')
        ? transformWithEsbuild(code, id, { loader: 'jsx', jsx: 'automatic' })
        : null,
  };
}

export default defineConfig(({ mode }) => ({
  plugins: [
    compileDependencyJsx(),
    react({
      include: [/\/(src|dev)\/.*\.tsx?$/, /react-native-keyboard-controller\/.*\.js/],
      exclude: [/node_modules\/(?!react-native-keyboard-controller)/, /src\/generated\//],
      babel: { plugins: ['react-native-worklets/plugin'] },
    }),
    createHostProxy(),
  ],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    exclude: ['react-native-keyboard-controller'],
    esbuildOptions: { resolveExtensions: EXTENSIONS, loader: { '.js': 'jsx' }, jsx: 'automatic' },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    commonjsOptions: { transformMixedEsModules: true, extensions: ['.js', '.cjs'] },
  },
}));
