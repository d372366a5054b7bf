import type { FileNode } from '../../../api/generated';

export type DirectoryState = { nodes?: FileNode[]; error?: unknown };

export type NodeRow = {
  type: 'node';
  key: string;
  depth: number;
  node: FileNode;
  isExpanded: boolean;
};
/** Stands in for the entries of an expanded directory that is loading, empty or unreadable. */
export type NoticeRow = { type: 'notice'; key: string; depth: number; directory: DirectoryState };
export type TreeRow = NodeRow | NoticeRow;

/** Flattens the tree under `rootPath`. `directories` has one entry for each expanded directory. */
export function buildTreeRows(
  rootPath: string,
  directories: Map<string, DirectoryState>,
): TreeRow[] {
  const rows: TreeRow[] = [];
  function addRows(path: string, depth: number) {
    for (const node of directories.get(path)?.nodes ?? []) {
      const directory = node.kind === 'dir' ? directories.get(node.path) : undefined;
      rows.push({ type: 'node', key: node.path, depth, node, isExpanded: directory !== undefined });
      if (directory?.nodes?.length) {
        addRows(node.path, depth + 1);
      } else if (directory) {
        rows.push({ type: 'notice', key: `${node.path}/`, depth: depth + 1, directory });
      }
    }
  }
  addRows(rootPath, 0);
  return rows;
}
