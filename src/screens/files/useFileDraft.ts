import { shallowEqual } from 'react-redux';

import type { RootState } from '../../store/createStore';
import { useAppSelector, useStoredValue } from '../../store/hooks';

/** Unsaved text, and the revision that it was made from. It survives a restart. */
export type FileDraft = { text: string; baseRevision: string };

function getDraftKey(projectId: string, path: string): string {
  return `fileDraft:${projectId}:${path}`;
}

export function selectDraft(state: RootState, projectId: string, path: string) {
  return state.device.values[getDraftKey(projectId, path)] as FileDraft | undefined;
}

export function useFileDraft(projectId: string, path: string) {
  return useStoredValue<FileDraft | undefined>('device', getDraftKey(projectId, path), undefined);
}

export function useDraftPaths(projectId: string): string[] {
  const prefix = getDraftKey(projectId, '');
  return useAppSelector(
    state =>
      Object.keys(state.device.values)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    shallowEqual,
  );
}
