import { skipToken } from '@reduxjs/toolkit/query';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { FileDiff, GetGitDiffApiArg } from '../../../api/generated';
import { useQuoteToAssistant } from '../../../assistant/useQuoteToAssistant';
import type { LineRange } from '../../../components/diff/buildRows';
import { DiffView, type DiffViewProps } from '../../../components/diff/DiffView';
import { EmptyState } from '../../../components/EmptyState';
import { useAppDispatch } from '../../../store/hooks';
import { GUTTER } from '../../../theme/measures';
import { gitApi } from '../gitApi';
import { describeDiff, NO_LINES_NOTE, TRUNCATION_NOTE } from './describeDiff';
import { DiffImage } from './DiffImage';
import { DiffNotes } from './DiffNotes';
import { useDiffPreferences } from './useDiffPreferences';

/** The host's limit for one request. A longer gap takes more than one tap. */
const MAX_CONTEXT_LINE_COUNT = 20_000;

type FileDiffContentProps = Pick<
  DiffViewProps,
  'renderHunkAction' | 'resumeHunkIndex' | 'bottomInset'
> & {
  target: GetGitDiffApiArg;
  diff: FileDiff;
};

/** A loaded diff of any kind: lines, images, or a description where there is neither. */
export function FileDiffContent(props: FileDiffContentProps) {
  const { target, diff, bottomInset } = props;
  if (diff.hunks.length > 0) {
    return <LineDiff {...props} />;
  }
  const notes = describeDiff(diff);
  const source = { ...target, revision: diff.revision };
  const [mainNote, ...otherNotes] = notes;
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}>
      {diff.kind === 'image' ? (
        <>
          <DiffNotes notes={notes} />
          <View style={styles.images}>
            {diff.oldByteCount !== null && (
              <DiffImage source={{ ...source, side: 'old' }} byteCount={diff.oldByteCount} />
            )}
            {diff.newByteCount !== null && (
              <DiffImage source={{ ...source, side: 'new' }} byteCount={diff.newByteCount} />
            )}
          </View>
        </>
      ) : (
        <>
          <DiffNotes notes={otherNotes} />
          <EmptyState {...(mainNote ?? NO_LINES_NOTE)} />
        </>
      )}
    </ScrollView>
  );
}

function LineDiff({ target, diff, ...viewProps }: FileDiffContentProps) {
  const dispatch = useAppDispatch();
  const quoteToAssistant = useQuoteToAssistant(target.projectId);
  const { isSideBySide, isWrapped } = useDiffPreferences();
  const source = { ...target, revision: diff.revision };
  const hasBothSides = diff.oldMode !== null && diff.newMode !== null;
  // What follows the last hunk of a truncated diff is not known to be unchanged.
  const hasTrailingContext = diff.kind === 'text' && hasBothSides && !diff.isTruncated;
  const { currentData: context } = gitApi.useGetGitDiffContextQuery(
    hasTrailingContext ? { ...source, lineCount: 0 } : skipToken,
  );
  const notes = describeDiff(diff);

  async function loadLines({ start, end }: LineRange): Promise<string[]> {
    const range = { startLine: start, lineCount: Math.min(end - start, MAX_CONTEXT_LINE_COUNT) };
    const request = gitApi.endpoints.getGitDiffContext.initiate(
      { ...source, ...range },
      { subscribe: false },
    );
    return (await dispatch(request).unwrap()).lines;
  }

  return (
    <DiffView
      {...viewProps}
      path={diff.path}
      hunks={diff.hunks}
      isSideBySide={isSideBySide && hasBothSides}
      isWrapped={isWrapped}
      oldLineCount={context?.totalLineCount}
      loadLines={loadLines}
      onQuote={excerpt => quoteToAssistant({ ...excerpt, path: diff.path })}
      header={<DiffNotes notes={notes} />}
      footer={diff.isTruncated ? <DiffNotes notes={[TRUNCATION_NOTE]} /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  images: { flexDirection: 'row', flexWrap: 'wrap', gap: GUTTER, padding: GUTTER },
});
