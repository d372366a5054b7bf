import { StyleSheet } from 'react-native';

import type { ChangedFile, GetGitDiffApiArg } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { Touchable } from '../../../components/Touchable';
import { BAR_FONT_SCALE_LIMIT, TOUCH_TARGET } from '../../../theme/measures';
import { ChangedFileList } from '../ChangedFileList';
import { gitApi } from '../gitApi';
import { SplitView } from '../SplitView';
import { DiffFrame } from './DiffFrame';
import { DiffLoadingState } from './DiffLoadingState';
import { FileDiffContent } from './FileDiffContent';
import { FileNavigator, getFilePosition } from './FileNavigator';
import { getDiffHeader } from './getDiffHeader';
import { getListing } from './getListing';
import { useHasRoomForList } from './useDiffPreferences';

type RecordedDiffScreenProps = {
  target: GetGitDiffApiArg;
  /** Says where the changes come from. */
  label: string;
  onLabelPress?(): void;
  /** All files of the commit or run, once they are loaded. */
  files: ChangedFile[] | undefined;
  onSelect(path: string): void;
};

/** One file of a commit or of a card's run. Unlike a working file's diff, it never changes. */
export function RecordedDiffScreen({
  target,
  label,
  onLabelPress,
  files = [],
  onSelect,
}: RecordedDiffScreenProps) {
  const { projectId, path } = target;
  const hasRoomForList = useHasRoomForList();
  const projectFiles = files.filter(file => !file.isOutsideProject);
  const openFile = projectFiles.find(file => file.path === path);
  const listedTarget = { ...target, ...(openFile && getListing(openFile)) };
  const { currentData: diff, error, refetch } = gitApi.useGetGitDiffQuery(listedTarget);
  const position = getFilePosition(projectFiles, openFile, file => onSelect(file.path));

  const labelText = (
    <AppText
      variant="metadata"
      color={onLabelPress ? 'link' : 'mutedText'}
      numberOfLines={2}
      maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      style={styles.label}
    >
      {label}
    </AppText>
  );
  const footer = (
    <ScreenFooter>
      <FileNavigator position={position}>
        {onLabelPress ? (
          <Touchable onPress={onLabelPress} style={styles.link}>
            {labelText}
          </Touchable>
        ) : (
          labelText
        )}
      </FileNavigator>
    </ScreenFooter>
  );
  const detail = (
    <DiffFrame>
      {diff ? (
        <FileDiffContent key={path} target={target} diff={diff} bottomInset={8} />
      ) : (
        <DiffLoadingState error={error} onRetry={refetch} />
      )}
    </DiffFrame>
  );
  return (
    <Screen {...getDiffHeader(projectId, openFile ?? { path }, position)} footer={footer}>
      {hasRoomForList ? (
        <SplitView
          list={<ChangedFileList files={files} selectedPath={path} onSelect={onSelect} />}
          detail={detail}
        />
      ) : (
        detail
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingLeft: 4 },
});
