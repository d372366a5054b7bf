/** A file to open, and the line to show. */
export type FileLocation = { path: string; line?: number };

function decodeSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    // A name such as "100%.md" is not percent-encoded.
    return segment;
  }
}

/**
 * Resolves a link in the document at `documentPath` as GitHub does: "/" is the project's root, and
 * "#L12" is a line. Returns undefined for a URL, and for a path outside the project.
 */
export function resolveLink(documentPath: string, href: string): FileLocation | undefined {
  if (/^([a-z][a-z\d+.-]*:|\/\/)/i.test(href)) {
    return undefined;
  }
  const linkPath = href.replace(/[?#].*/, '');
  const segments = linkPath.startsWith('/') ? [] : documentPath.split('/').slice(0, -1);
  for (const segment of linkPath.split('/').map(decodeSegment)) {
    if (segment === '..') {
      if (segments.pop() === undefined) {
        return undefined;
      }
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  const line = /#L(\d+)/.exec(href)?.[1];
  return { path: segments.join('/'), line: line === undefined ? undefined : Number(line) };
}
