import { useState } from 'react';
import { View } from 'react-native';

import type { FileDiff, GitStatusEntry } from '../../../api/generated';
import { useAssistantFocus } from '../../../assistant/useAssistantFocus';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { TextButton } from '../../../components/TextButton';
import { useIsOnline } from '../../../store/hooks';
import { BAR_FONT_SCALE_LIMIT, GUTTER, TOUCH_TARGET } from '../../../theme/measures';
import { applyOpacity, TINT_OPACITY } from '../../../theme/palette';
import { createStyleHook } from '../../../theme/useTheme';
import { useIsBesideList } from '../SplitView';
import { useIndexUpdate } from '../status/useIndexUpdate';
import { DiffFrame } from './DiffFrame';
import { DiffLoadingState } from './DiffLoadingState';
import { FileDiffContent } from './FileDiffContent';
import { FileNavigator, type FilePosition } from './FileNavigator';
import { getDiffHeader } from './getDiffHeader';
import { getListing } from './getListing';
import { HunkButton } from './HunkButton';
import { useShownDiff } from './useShownDiff';

type WorkingDiffPaneProps = {
  projectId: string;
  entry: GitStatusEntry;
  position: FilePosition;
  onFileStaged(): void;
};

function getFileActionLabel({ change, staged }: GitStatusEntry): string {
  if (change === 'conflicted') {
    return 'Resolve';
  }
  return staged ? 'Unstage file' : 'Stage file';
}

/** The staged or unstaged changes of one file, with the controls that stage them. */
export function WorkingDiffPane({
  projectId,
  entry,
  position,
  onFileStaged,
}: WorkingDiffPaneProps) {
  const { path, staged } = entry;
  const styles = useStyles();
  const isBesideList = useIsBesideList();
  const isOnline = useIsOnline();
  const target = { projectId, path, staged, ...getListing(entry) };
  const { diff, isOutdated, error, reload } = useShownDiff(target);
  const { stageFiles, unstageFiles, moveHunk, confirmResolution } = useIndexUpdate(projectId);
  const [isUpdating, setIsUpdating] = useState(false);
  // Once a hunk has moved, the next one has its index.
  const [movedHunkIndex, setMovedHunkIndex] = useState<number>();
  const isDisabled = !isOnline || isUpdating;
  useAssistantFocus({ projectId, path });

  async function handleHunkPress({ revision }: FileDiff, hunkIndex: number) {
    setIsUpdating(true);
    setMovedHunkIndex(hunkIndex);
    await moveHunk(staged ? 'unstageHunk' : 'stageHunk', { path, revision, hunkIndex });
    await reload();
    setIsUpdating(false);
  }

  async function handleFilePress({ revision }: FileDiff) {
    if (entry.change === 'conflicted' && !(await confirmResolution(path))) {
      return;
    }
    setIsUpdating(true);
    const isAccepted = await (staged ? unstageFiles([path]) : stageFiles([path], revision));
    if (!isAccepted) {
      await reload();
    } else if (!staged) {
      onFileStaged();
    }
    setIsUpdating(false);
  }

  const header = getDiffHeader(projectId, entry, position);
  return (
    <DiffFrame>
      {isOutdated && !isUpdating && (
        <View style={styles.outdatedNotice}>
          <Icon name="refresh" size={16} color="waiting" />
          <AppText role="status" variant="label" color="waiting" style={styles.text}>
            This file changed on your computer
          </AppText>
          <TextButton label="Reload" onPress={reload} />
        </View>
      )}
      {diff ? (
        <FileDiffContent
          target={target}
          diff={diff}
          bottomInset={8}
          resumeHunkIndex={movedHunkIndex}
          renderHunkAction={hunkIndex =>
            diff.canStageHunks && (
              <HunkButton
                label={staged ? 'Unstage hunk' : 'Stage hunk'}
                hunkIndex={hunkIndex}
                isDisabled={isDisabled}
                onPress={() => handleHunkPress(diff, hunkIndex)}
              />
            )
          }
        />
      ) : (
        <DiffLoadingState error={error} onRetry={reload} />
      )}
      <View style={[styles.bar, isBesideList && styles.cardBar]}>
        <FileNavigator position={position}>
          <View style={styles.text}>
            {isBesideList && (
              <AppText variant="bodyStrong" numberOfLines={1}>
                {header.title}
              </AppText>
            )}
            <AppText
              variant="metadata"
              color="mutedText"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              {staged ? 'Staged' : 'Not staged'}
              {isBesideList && <> · {header.subtitle}</>}
            </AppText>
          </View>
          <Button
            label={getFileActionLabel(entry)}
            variant={staged ? 'secondary' : 'primary'}
            isDisabled={isDisabled || diff === undefined}
            onPress={() => diff && handleFilePress(diff)}
          />
          {isBesideList && header.actions}
        </FileNavigator>
      </View>
    </DiffFrame>
  );
}

const useStyles = createStyleHook(palette => ({
  outdatedNotice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    backgroundColor: applyOpacity(palette.waiting, TINT_OPACITY),
  },
  text: { flex: 1, paddingLeft: 4 },
  bar: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingTop: 8 },
  cardBar: { paddingBottom: 8, backgroundColor: palette.column },
}));
