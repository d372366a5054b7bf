import { useEffect, useEffectEvent } from 'react';

import type { ServerFrame } from '../api/generated';
import { useSession } from '../session/SessionContext';

export type FrameOfType<Type> = Extract<ServerFrame, { type: Type }>;

/** Calls `onFrame` for each frame of `type` while the component is mounted. */
export function useServerFrame<Type extends ServerFrame['type']>(
  type: Type,
  onFrame: (frame: FrameOfType<Type>) => void,
): void {
  const { connection } = useSession();
  const handleFrame = useEffectEvent(onFrame);
  useEffect(
    () =>
      connection.addFrameListener(frame => {
        if (frame.type === type) {
          handleFrame(frame as FrameOfType<Type>);
        }
      }),
    [connection, type],
  );
}
