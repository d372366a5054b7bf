import type { ChangedFile } from '../../../api/generated';
import { LineCounts } from '../../../components/LineCounts';
import { describeDirectory, getFileName } from '../../../utils/paths';
import { DiffMenuButton } from './DiffMenuButton';
import type { FilePosition } from './FileNavigator';

type HeaderFile = Pick<ChangedFile, 'path'> & Partial<ChangedFile>;

/** Returns the title, subtitle and menu of a diff, for a `Screen` or a `DiffCard`. */
export function getDiffHeader(projectId: string, file: HeaderFile, { index, count }: FilePosition) {
  const { path, addedLineCount, deletedLineCount } = file;
  // Until a rename is committed, the file's history is under its old path.
  const historyPath = ('staged' in file && file.oldPath) || path;
  return {
    title: getFileName(path),
    // The directory comes last, where a long one is cut off.
    subtitle: (
      <>
        {index >= 0 && `${index + 1} of ${count} · `}
        <LineCounts addedCount={addedLineCount} deletedCount={deletedLineCount} />
        {addedLineCount || deletedLineCount ? ' · ' : null}
        {describeDirectory(path)}
      </>
    ),
    actions: (
      <DiffMenuButton
        projectId={projectId}
        path={path}
        historyPath={historyPath}
        isDeleted={file.change === 'deleted'}
      />
    ),
  };
}
