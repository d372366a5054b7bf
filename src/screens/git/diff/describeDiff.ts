import type { FileDiff, GitConflict } from '../../../api/generated';
import type { IconName } from '../../../components/Icon';
import { formatByteCount } from '../../../utils/formatByteCount';

export type DiffNote = { icon: IconName; title: string; message: string };

export const CONFLICT_LABELS: Record<GitConflict, string> = {
  both_modified: 'Changed on both sides',
  both_added: 'Added on both sides',
  both_deleted: 'Deleted on both sides',
  added_by_us: 'Added on our side',
  added_by_them: 'Added on their side',
  deleted_by_us: 'Deleted on our side',
  deleted_by_them: 'Deleted on their side',
};

export const TRUNCATION_NOTE: DiffNote = {
  icon: 'cut-outline',
  title: 'Too long to show in full',
  message: 'The end of this diff is left out.',
};

export const NO_LINES_NOTE: DiffNote = {
  icon: 'document-outline',
  title: 'No lines changed',
  message: 'Git lists this file, but its content is the same.',
};

const MODE_LABELS: Record<string, string> = {
  '100644': 'regular file',
  '100755': 'executable',
  '120000': 'symbolic link',
  '160000': 'submodule',
};

function describeSizes({ oldByteCount, newByteCount }: FileDiff): string {
  return [oldByteCount, newByteCount]
    .filter(byteCount => byteCount !== null)
    .map(formatByteCount)
    .join(' → ');
}

function describeKind(diff: FileDiff): DiffNote | undefined {
  switch (diff.kind) {
    case 'binary':
      return { icon: 'cube-outline', title: 'Binary file', message: describeSizes(diff) };
    case 'too_large':
      return { icon: 'cube-outline', title: 'Too large to compare', message: describeSizes(diff) };
    case 'symlink':
      return {
        icon: 'link-outline',
        title: 'Symbolic link',
        message: 'Its content is the path it points to.',
      };
    case 'submodule':
      return {
        icon: 'git-network-outline',
        title: 'Submodule',
        message: 'Only its commit is tracked here.',
      };
    case 'unchanged':
      return {
        icon: 'checkmark-outline',
        title: 'No changes',
        message: 'Both versions are the same.',
      };
    default:
      return undefined;
  }
}

function describePresence({ change, kind, hunks, isTruncated }: FileDiff): DiffNote | undefined {
  const isEmpty = kind === 'text' && hunks.length === 0 && !isTruncated;
  const message = isEmpty ? 'It has no content.' : '';
  if (change === 'added') {
    return { icon: 'add-circle-outline', title: 'New file', message };
  }
  return change === 'deleted'
    ? { icon: 'trash-outline', title: 'Deleted file', message }
    : undefined;
}

/** Returns the facts about `diff` that its lines do not show, the most important one first. */
export function describeDiff(diff: FileDiff): DiffNote[] {
  const { conflict, oldPath, oldMode, newMode } = diff;
  const notes: (DiffNote | undefined | null | false)[] = [
    conflict && {
      icon: 'git-merge-outline',
      title: `Conflict: ${CONFLICT_LABELS[conflict].toLowerCase()}`,
      message: 'Our version is compared with the file as it is now.',
    },
    diff.isTruncated && TRUNCATION_NOTE,
    describeKind(diff),
    oldPath !== null && {
      icon: 'arrow-redo-outline',
      title: 'Renamed',
      message: `From ${oldPath}`,
    },
    describePresence(diff),
    oldMode !== null &&
      newMode !== null &&
      oldMode !== newMode && {
        icon: 'key-outline',
        title: 'Mode changed',
        message: `From ${MODE_LABELS[oldMode] ?? oldMode} to ${MODE_LABELS[newMode] ?? newMode}`,
      },
  ];
  return notes.filter((note): note is DiffNote => Boolean(note));
}
