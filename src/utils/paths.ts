export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns '' for a path in the project's root. */
export function getDirectoryPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

/** Returns the directory of `path` as the user reads it. */
export function describeDirectory(path: string): string {
  return getDirectoryPath(path) || 'Project root';
}
