/** Bundles each webviews/PAGE/main.ts into one HTML string in src/generated/webviews/PAGE.ts. */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { embedPdfAssets } from './pdf/embedAssets';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/generated/webviews');

/** Allows the page's own script and embedded data, and no network. */
function createSecurityPolicy(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    'img-src data: blob:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/**
 * Hermes stores a whole page as UTF-16 if it has one such character. esbuild escapes them
 * everywhere but in regular expressions.
 */
function escapeNonAscii(script: string): string {
  // Matching a whole escape sequence keeps its backslash from joining the new one.
  return script.replace(/\\?([\u0080-\uffff])|\\./g, (match, character?: string) =>
    character ? `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}` : match,
  );
}

async function buildPage(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari15', 'chrome100'],
    // Every supported WebView has destructuring, which esbuild cannot lower.
    supported: { destructuring: true },
    outdir: 'page',
    write: false,
    // Style sheets list woff2 first, so the older font formats are left out.
    loader: { '.woff2': 'dataurl', '.woff': 'empty', '.ttf': 'empty' },
    plugins: [embedPdfAssets],
    logLevel: 'error',
  });
  const getOutput = (extension: string) =>
    outputFiles.find(file => file.path.endsWith(extension))?.text ?? '';
  // An HTML parser would treat this sequence inside a script as the start of a comment.
  const script = escapeNonAscii(getOutput('.js')).replaceAll('<!--', '\\x3c!--');
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createSecurityPolicy(script)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${getOutput('.css')}</style></head><body><script>${script}</script></body></html>`;
}

async function writePage(pageName: string): Promise<void> {
  const html = await buildPage(path.join(__dirname, pageName, 'main.ts'));
  // Metro loads a named import on first use, so a page costs nothing until it is shown.
  const source = `export const HTML: string = ${JSON.stringify(html)};\n`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${pageName}.ts`), source);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const pageNames = readdirSync(__dirname).filter(name =>
  existsSync(path.join(__dirname, name, 'main.ts')),
);
Promise.all(pageNames.map(writePage));
