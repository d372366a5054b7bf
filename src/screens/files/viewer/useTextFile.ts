import { useState } from 'react';

import type { FileContent } from '../../../api/generated';
import { getErrorCode } from '../../../api/HostError';
import { useServices } from '../../../platform/ServicesContext';
import { useAppDispatch, useAppStore } from '../../../store/hooks';
import { filesApi } from '../filesApi';
import { selectDraft, useFileDraft } from '../useFileDraft';
import { useWorktreeWatch } from '../../git/useWorktreeWatch';

/** The version that editing started from. A draft from another visit has no `text`. */
type EditBase = { revision: string; text?: string };

/** `hostFile` is the version that the user is shown, or null if the file was deleted. */
export type Conflict = { hostFile: FileContent | null };

export type TextFile = ReturnType<typeof useTextFile>;

/** A file's text through reading, editing, saving and conflicts. */
export function useTextFile(projectId: string, path: string, isNeeded: boolean) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { haptics } = useServices();
  const query = filesApi.useGetFileContentQuery({ projectId, path }, { skip: !isNeeded });
  const [saveFileContent] = filesApi.useSaveFileContentMutation();
  const [draft, storeDraft] = useFileDraft(projectId, path);
  // Pinned, so that a refetch never moves the base under the user's edits.
  const [pinnedBase, setPinnedBase] = useState<EditBase>();
  const base: EditBase | undefined = pinnedBase ?? (draft && { revision: draft.baseRevision });
  const [conflict, setConflict] = useState<Conflict>();
  const [saveState, setSaveState] = useState<{ isSaving?: boolean; error?: unknown }>({});
  // The last copy stays readable offline, but not after the host has refused the file.
  const isRefused = query.error !== undefined && getErrorCode(query.error) !== 'unreachable';
  const content = isRefused ? undefined : query.currentData;

  const refreshFile = () => (isNeeded ? query.refetch() : undefined);
  useWorktreeWatch(projectId);

  function changeText(text: string) {
    if (base) {
      storeDraft(text === base.text ? undefined : { text, baseRevision: base.revision });
    }
  }

  function discardEdits() {
    storeDraft(undefined);
    setPinnedBase(undefined);
    setConflict(undefined);
    setSaveState({});
  }

  async function writeText(text: string, baseRevision: string | null) {
    const saved = await saveFileContent({
      projectId,
      path,
      fileSave: { text, baseRevision },
    }).unwrap();
    const value = { ...saved, text, readOnly: false, readOnlyReason: null };
    dispatch(
      filesApi.util.upsertQueryEntries([
        { endpointName: 'getFileContent', arg: { projectId, path }, value },
      ]),
    );
    haptics.playSuccess();
    const newestText = selectDraft(store.getState(), projectId, path)?.text ?? text;
    if (newestText === text) {
      discardEdits();
    } else {
      // The user kept typing during the request.
      setPinnedBase({ revision: saved.revision, text });
      storeDraft({ text: newestText, baseRevision: saved.revision });
      setConflict(undefined);
    }
  }

  async function showConflict() {
    const { data, error } = await query.refetch();
    if (error && getErrorCode(error) !== 'file_not_found') {
      throw error;
    }
    setConflict({ hostFile: error ? null : data! });
  }

  /** Saves the draft, which from the conflict view replaces only the version shown there. */
  async function saveDraft() {
    if (draft === undefined) {
      return;
    }
    setSaveState({ isSaving: true });
    const baseRevision = conflict ? (conflict.hostFile?.revision ?? null) : draft.baseRevision;
    try {
      await writeText(draft.text, baseRevision).catch(error =>
        getErrorCode(error) === 'file_conflict' ? showConflict() : Promise.reject(error),
      );
      setSaveState({});
    } catch (error) {
      setSaveState({ error });
    }
  }

  return {
    content,
    error: query.error,
    text: base ? (draft?.text ?? base.text ?? content?.text) : content?.text,
    isEditing: base !== undefined,
    hasChanges: draft !== undefined,
    isSaving: saveState.isSaving ?? false,
    saveError: saveState.error,
    conflict,
    refreshFile,
    startEditing: () => setPinnedBase(content),
    changeText,
    discardEdits,
    saveDraft,
    closeConflict: () => setConflict(undefined),
  };
}
