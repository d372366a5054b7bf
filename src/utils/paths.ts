export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns '' for a path in the project's root. */
export function getDirectoryPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}
