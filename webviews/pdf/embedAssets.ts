import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Plugin } from 'esbuild';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const ASSET_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];
const ASSET_PATTERN = /\.(bcmap|pfb|ttf|wasm)$/;

function readAssets(): Record<string, string> {
  const assets: Record<string, string> = {};
  for (const directory of ASSET_DIRECTORIES.map(name => path.join(PACKAGE_DIRECTORY, name))) {
    for (const fileName of readdirSync(directory).filter(name => ASSET_PATTERN.test(name))) {
      assets[fileName] = readFileSync(path.join(directory, fileName), 'base64');
    }
  }
  return assets;
}

/** Provides the module of assets.d.ts, because the page cannot fetch anything. */
export const embedPdfAssets: Plugin = {
  name: 'embed-pdf-assets',
  setup(build) {
    const filter = /^embedded:pdfjs-assets$/;
    build.onResolve({ filter }, request => ({ path: request.path, namespace: 'embedded' }));
    build.onLoad({ filter }, () => ({ contents: JSON.stringify(readAssets()), loader: 'json' }));
  },
};
