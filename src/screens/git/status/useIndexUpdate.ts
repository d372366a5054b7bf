import { api, type GitStatus, type HunkRequest } from '../../../api/generated';
import { describeError } from '../../../api/HostError';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useServices } from '../../../platform/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { getFileName } from '../../../utils/paths';
import { invalidateTags } from '../gitApi';

const { endpoints, util } = api;
const UNTRACKED = { track: false };

/** The requests that change the index. Each shows its own failure, and resolves to its success. */
export function useIndexUpdate(projectId: string) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { showToast, askConfirmation } = useOverlays();

  async function applyResponse(request: { unwrap(): Promise<GitStatus> }): Promise<boolean> {
    haptics.playLightImpact();
    try {
      const status = await request.unwrap();
      // A status that was requested before the write would overwrite this newer one.
      await dispatch(util.getRunningQueryThunk('getGitStatus', { projectId }));
      dispatch(util.updateQueryData('getGitStatus', { projectId }, () => status));
      return true;
    } catch (error) {
      showToast(describeError(error));
      return false;
    } finally {
      dispatch(invalidateTags(['GitWorktree']));
    }
  }

  return {
    /** With `revision`, the host refuses a file that changed after that diff. */
    stageFiles: (paths: string[], revision?: string) =>
      applyResponse(
        dispatch(
          endpoints.stageFiles.initiate(
            { projectId, stageRequest: { paths, revision } },
            UNTRACKED,
          ),
        ),
      ),
    unstageFiles: (paths: string[]) =>
      applyResponse(
        dispatch(
          endpoints.unstageFiles.initiate({ projectId, unstageRequest: { paths } }, UNTRACKED),
        ),
      ),
    moveHunk: (endpointName: 'stageHunk' | 'unstageHunk', hunkRequest: HunkRequest) =>
      applyResponse(
        dispatch(endpoints[endpointName].initiate({ projectId, hunkRequest }, UNTRACKED)),
      ),
    /** Staging a conflicted file discards git's record of both sides, so it asks first. */
    confirmResolution: (path: string) =>
      askConfirmation({
        title: `Mark ${getFileName(path)} as resolved?`,
        message: 'It’s staged as it is now, with any conflict markers that are still in it.',
        confirmLabel: 'Mark as resolved',
        isDestructive: false,
      }),
  };
}
