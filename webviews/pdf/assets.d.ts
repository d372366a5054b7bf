/** pdf.js's CMaps, fonts and decoders in base64, by file name. `webviews/build.ts` provides it. */
declare module 'embedded:pdfjs-assets' {
  const assets: Record<string, string>;
  export default assets;
}
