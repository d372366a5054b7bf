/** Joins the present parts of a metadata line. */
export function joinMetadata(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Counts code points, as the host's length limits do. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Collapses white space, so that blank lines cannot push text out of a clamped preview. */
export function flattenText(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Cuts `text` after `maxLength` code points, and then appends `suffix`. */
export function truncateText(text: string, maxLength: number, suffix = '…'): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? codePoints.slice(0, maxLength).join('') + suffix : text;
}
