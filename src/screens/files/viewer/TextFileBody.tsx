import { useMemo } from 'react';

import { getErrorCode } from '../../../api/HostError';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { formatByteCount } from '../../../utils/formatByteCount';
import { FileErrorState } from '../FileErrorState';
import type { FileLocation } from '../fileLocation';
import { getFileAppearance } from '../fileTypes';
import { LinesSkeleton } from '../LinesSkeleton';
import { PreviewPage } from '../pages/PreviewPage';
import { FileTree } from '../tree/FileTree';
import { ConflictView } from './ConflictView';
import { SourceView } from './SourceView';
import type { TextFile } from './useTextFile';

type TextFileBodyProps = FileLocation & {
  projectId: string;
  file: TextFile;
  isMarkdownPreview: boolean;
  onOpen(location: FileLocation): void;
};

/** Every state of a file that is requested as text. */
export function TextFileBody({
  projectId,
  path,
  line,
  file,
  isMarkdownPreview,
  onOpen,
}: TextFileBodyProps) {
  const { text, content, error, conflict } = file;
  const markdown = useMemo(() => ({ type: 'markdown', text: text ?? '' }) as const, [text]);

  if (text === undefined) {
    // A link in a document can name a directory.
    if (getErrorCode(error) === 'is_a_directory') {
      return <FileTree projectId={projectId} rootPath={path} onOpen={onOpen} />;
    }
    return error ? <FileErrorState error={error} onRetry={file.refreshFile} /> : <LinesSkeleton />;
  }
  if (content?.readOnlyReason === 'binary' && !file.isEditing) {
    return (
      <ScrollContent>
        <EmptyState
          icon={getFileAppearance(path).icon}
          title="Not previewable"
          message={`Binary file · ${formatByteCount(content.size)}`}
        />
      </ScrollContent>
    );
  }
  if (isMarkdownPreview) {
    return <PreviewPage projectId={projectId} path={path} content={markdown} onOpen={onOpen} />;
  }
  return (
    <>
      <SourceView projectId={projectId} path={path} line={line} text={text} file={file} />
      {conflict && <ConflictView path={path} text={text} conflict={conflict} file={file} />}
    </>
  );
}
