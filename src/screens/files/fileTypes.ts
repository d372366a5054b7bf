import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../theme/palette';
import { getFileName } from '../../utils/paths';

export type PreviewKind = 'markdown' | 'notebook' | 'pdf' | 'image';

type FileAppearance = { icon: IconName; color: ColorName };

const IMAGE_MIME_TYPES = new Map([
  ['png', 'image/png'],
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['gif', 'image/gif'],
  ['webp', 'image/webp'],
  ['avif', 'image/avif'],
  ['bmp', 'image/bmp'],
  ['ico', 'image/x-icon'],
  ['svg', 'image/svg+xml'],
]);

const DOCUMENT_KINDS = new Map<string, PreviewKind>([
  ['md', 'markdown'],
  ['markdown', 'markdown'],
  ['ipynb', 'notebook'],
  ['pdf', 'pdf'],
]);

const APPEARANCE_GROUPS: [extensions: string, icon: IconName, color: ColorName][] = [
  ['py pyi', 'logo-python', 'link'],
  ['js mjs cjs', 'logo-javascript', 'waiting'],
  ['jsx tsx', 'logo-react', 'link'],
  ['html htm', 'logo-html5', 'syntaxNumber'],
  ['css scss less', 'logo-css3', 'proposed'],
  ['md markdown mdx', 'logo-markdown', 'text'],
  ['dockerfile', 'logo-docker', 'link'],
  ['ts mts go rs rb java kt swift c h cpp cs php lua dart vue', 'code-slash', 'link'],
  ['sh bash zsh fish makefile', 'terminal-outline', 'success'],
  ['json toml yaml yml ini cfg conf env xml', 'options-outline', 'syntaxNumber'],
  ['gitignore gitattributes gitmodules', 'git-branch-outline', 'mutedText'],
  ['lock pem key', 'lock-closed-outline', 'mutedText'],
  ['sql db sqlite', 'server-outline', 'syntaxString'],
  ['csv tsv xlsx parquet', 'grid-outline', 'syntaxString'],
  ['zip gz tgz tar whl jar', 'archive-outline', 'mutedText'],
  ['wav mp3 flac', 'musical-notes-outline', 'proposed'],
  ['ipynb', 'journal-outline', 'syntaxNumber'],
  ['pdf', 'document-text-outline', 'danger'],
  [[...IMAGE_MIME_TYPES.keys()].join(' '), 'image-outline', 'proposed'],
];

const APPEARANCES = new Map(
  APPEARANCE_GROUPS.flatMap(([extensions, icon, color]) =>
    extensions.split(' ').map(extension => [extension, { icon, color }] as const),
  ),
);

/** Returns the whole name for a file such as Dockerfile. */
function getExtension(path: string): string {
  const fileName = getFileName(path);
  return fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
}

export function getFileAppearance(path: string): FileAppearance {
  return APPEARANCES.get(getExtension(path)) ?? { icon: 'document-outline', color: 'mutedText' };
}

export function getPreviewKind(path: string): PreviewKind | undefined {
  const extension = getExtension(path);
  return IMAGE_MIME_TYPES.has(extension) ? 'image' : DOCUMENT_KINDS.get(extension);
}

/** Whether the file has both a preview and a readable source. */
export function hasSourceToggle(path: string): boolean {
  const kind = getPreviewKind(path);
  return kind === 'markdown' || kind === 'notebook' || getExtension(path) === 'svg';
}

export function createImageUrl(path: string, base64: string): string {
  return `data:${IMAGE_MIME_TYPES.get(getExtension(path))};base64,${base64}`;
}
