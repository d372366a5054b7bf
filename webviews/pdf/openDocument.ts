// Importing the worker makes pdf.js run it on the main thread, so the page needs no worker source.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import assets from 'embedded:pdfjs-assets';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { decodeBase64 } from '../decodeBase64';

class EmbeddedDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = assets[filename];
    if (base64 === undefined) {
      throw new Error(`The pdf.js asset ${filename} is not embedded.`);
    }
    return decodeBase64(base64);
  }
}

export function openDocument(base64: string): Promise<PDFDocumentProxy> {
  return getDocument({
    data: decodeBase64(base64),
    BinaryDataFactory: EmbeddedDataFactory,
    useWorkerFetch: false,
    // Android has no Helvetica or Times, so the embedded substitutes serve every platform.
    useSystemFonts: false,
    isEvalSupported: false,
  }).promise;
}
