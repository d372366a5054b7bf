import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Commit, ErrorBody, GitStatus } from '../../../api/generated';
import { getErrorCode, isHostError } from '../../../api/HostError';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useServices } from '../../../platform/ServicesContext';
import { useAppDispatch, useStoredValue } from '../../../store/hooks';
import { generateId } from '../../../utils/generateId';
import { abbreviateHash } from '../describeBranch';
import { gitApi, invalidateTags } from '../gitApi';

// Below the transport's timeout, which would treat slow hooks as an unreachable host.
const RESPONSE_TIMEOUT_MS = 10_000;
const POLLING_INTERVAL_MS = 1_000;

/**
 * The commit draft and its submission. The request's id is stored before it is sent, so if no
 * response arrives, even across a restart, the host is asked how that request ended.
 */
export function useCommit(projectId: string, status: GitStatus) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { showToast } = useOverlays();
  const defaultMessage = status.preparedMessage ?? '';
  const [message, storeMessage] = useStoredValue(
    'device',
    `commitDraft:${projectId}`,
    defaultMessage,
  );
  const [requestId, storeRequestId] = useStoredValue<string | undefined>(
    'device',
    `commitRequestId:${projectId}`,
    undefined,
  );
  const [failure, storeFailure] = useStoredValue<ErrorBody | undefined>(
    'memory',
    `commitFailure:${projectId}`,
    undefined,
  );
  const [isAwaitingResponse, setIsAwaitingResponse] = useState(false);
  const isPolling = requestId !== undefined && !isAwaitingResponse;

  function finishCommit(commit: Commit | null, error?: ErrorBody | null) {
    storeRequestId(undefined);
    storeFailure(error ?? undefined);
    dispatch(invalidateTags(['GitWorktree', 'GitHistory']));
    if (commit) {
      storeMessage(undefined);
      haptics.playSuccess();
      showToast(`Committed ${abbreviateHash(commit.hash)}`);
    }
  }

  async function submitCommit() {
    const commitRequest = {
      message,
      stagedRevision: status.stagedRevision,
      requestId: generateId(),
    };
    setIsAwaitingResponse(true);
    storeFailure(undefined);
    storeRequestId(commitRequest.requestId);
    const request = dispatch(
      gitApi.endpoints.createCommit.initiate({ projectId, commitRequest }, { track: false }),
    );
    const timer = setTimeout(request.abort, RESPONSE_TIMEOUT_MS);
    const { data: commit, error } = await request;
    clearTimeout(timer);
    if (commit) {
      finishCommit(commit);
    } else if (isHostError(error) && error.status !== undefined) {
      finishCommit(null, error);
    }
    setIsAwaitingResponse(false);
  }

  const { currentData: attempt, error: pollingError } = gitApi.useGetCommitAttemptQuery(
    isPolling ? { projectId, requestId } : skipToken,
    { pollingInterval: POLLING_INTERVAL_MS },
  );
  const handlePollingResult = useEffectEvent(() => {
    if (isHostError(pollingError) && getErrorCode(pollingError) === 'commit_attempt_not_found') {
      finishCommit(null, pollingError);
    } else if (attempt && attempt.state !== 'running') {
      finishCommit(attempt.commit, attempt.error);
    }
  });
  useEffect(() => handlePollingResult(), [attempt, pollingError]);

  return {
    message,
    setMessage: (text: string) => storeMessage(text === defaultMessage ? undefined : text),
    failure,
    dismissFailure: () => storeFailure(undefined),
    isCommitting: requestId !== undefined,
    isPolling,
    submitCommit,
  };
}
