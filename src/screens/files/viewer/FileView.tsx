import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ComponentType, useReducer, useState } from 'react';

import { useAssistantFocus } from '../../../assistant/useAssistantFocus';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { joinMetadata } from '../../../utils/text';
import { formatByteCount } from '../../../utils/formatByteCount';
import { describeDirectory, getFileName } from '../../../utils/paths';
import type { FileLocation } from '../fileLocation';
import { getPreviewKind, hasSourceToggle } from '../fileTypes';
import { useFileDraft } from '../useFileDraft';
import { useLeaveConfirmation } from '../useLeaveConfirmation';
import { DownloadedPreview } from './DownloadedPreview';
import { EditActions, ReadActions } from './FileActions';
import type { FileFrameProps } from './FileFrames';
import { TextFileBody } from './TextFileBody';
import { type TextFile, useTextFile } from './useTextFile';

type Mode = 'preview' | 'source';

const MODES = [
  { value: 'preview', label: 'Preview' },
  { value: 'source', label: 'Source' },
] as const;

function createSubtitle(path: string, { isEditing, hasChanges, content }: TextFile): string {
  if (isEditing) {
    return hasChanges ? 'Unsaved changes' : 'Editing';
  }
  return joinMetadata(describeDirectory(path), content && formatByteCount(content.size));
}

type FileViewProps = FileLocation & {
  projectId: string;
  Frame: ComponentType<FileFrameProps>;
  onOpen(location: FileLocation): void;
};

/** One file of any kind. Give it a `key`, because its state belongs to one location. */
export function FileView({ projectId, path, line, Frame, onOpen }: FileViewProps) {
  const navigation = useNavigation();
  const [draft] = useFileDraft(projectId, path);
  const isSourceRequested = hasSourceToggle(path) && line !== undefined;
  const [mode, setMode] = useState<Mode>(isSourceRequested ? 'source' : 'preview');
  const [downloadNumber, restartDownload] = useReducer((number: number) => number + 1, 0);
  const previewKind = mode === 'preview' && draft === undefined ? getPreviewKind(path) : undefined;
  const downloadKind = previewKind === 'markdown' ? undefined : previewKind;
  const file = useTextFile(projectId, path, downloadKind === undefined);
  const confirmLeaving = useLeaveConfirmation(projectId, path);
  usePreventRemove(file.hasChanges, ({ data }) =>
    confirmLeaving(() => navigation.dispatch(data.action)),
  );
  useAssistantFocus({ projectId, path });

  function startEditing() {
    setMode('source');
    file.startEditing();
  }

  const actions = file.isEditing ? (
    <EditActions file={file} />
  ) : (
    <ReadActions
      projectId={projectId}
      path={path}
      isSourceShown={previewKind === undefined && Boolean(file.text)}
      onEdit={file.content?.readOnly === false ? startEditing : undefined}
      onRefresh={downloadKind ? restartDownload : file.refreshFile}
    />
  );
  const toolbar = hasSourceToggle(path) && !file.isEditing && (
    <SegmentedControl<Mode> segments={MODES} selectedValue={mode} onSelect={setMode} />
  );
  const bodyProps = { projectId, path, onOpen };
  return (
    <Frame
      title={getFileName(path) || 'Files'}
      subtitle={createSubtitle(path, file)}
      actions={actions}
      toolbar={toolbar}
    >
      {downloadKind ? (
        <DownloadedPreview
          key={downloadNumber}
          {...bodyProps}
          kind={downloadKind}
          onRetry={restartDownload}
        />
      ) : (
        <TextFileBody
          {...bodyProps}
          line={line}
          file={file}
          isMarkdownPreview={previewKind === 'markdown'}
        />
      )}
    </Frame>
  );
}
