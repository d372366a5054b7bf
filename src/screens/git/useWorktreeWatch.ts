import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServerFrame } from '../../hooks/useServerFrame';
import { useSession } from '../../session/SessionContext';
import { useAppDispatch, useIsOnline } from '../../store/hooks';
import { invalidateTags } from './gitApi';

// A socket watches one project, which several components of the focused screen may need.
let watcherCount = 0;

/**
 * While the screen is focused, reloads the git status, line counts and working diffs whenever the
 * project changes. The host also reports a change when watching starts.
 */
export function useWorktreeWatch(projectId: string): void {
  const { connection } = useSession();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isOnline || !isFocused) {
      return undefined;
    }
    watcherCount++;
    connection.send({ type: 'git.watch', projectId });
    return () => {
      watcherCount--;
      if (watcherCount === 0) {
        connection.send({ type: 'git.watch', projectId: null });
      }
    };
  }, [connection, projectId, isOnline, isFocused]);
  useServerFrame('git.changed', frame => {
    if (frame.projectId === projectId && isFocused) {
      dispatch(invalidateTags(['GitWorktree']));
    }
  });
}
