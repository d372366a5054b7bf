import { useMemo } from 'react';

import { useServices } from '../../platform/ServicesContext';
import { useSession } from '../../session/SessionContext';
import { ThreadController } from './ThreadController';

export function useThreadController(projectId: string): ThreadController {
  const { store, connection } = useSession();
  const { photoStore } = useServices();
  return useMemo(
    () => new ThreadController(projectId, store, connection, photoStore),
    [projectId, store, connection, photoStore],
  );
}
