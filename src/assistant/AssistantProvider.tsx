import { type ReactNode, useMemo, useState } from 'react';

import { AssistantContext, type AssistantControls } from './AssistantContext';

export function AssistantProvider({ children }: { children: ReactNode }) {
  const [, setIsOpen] = useState(false);
  const controls = useMemo<AssistantControls>(
    () => ({
      toggleAssistant: () => setIsOpen(wasOpen => !wasOpen),
      openAssistant: () => setIsOpen(true),
      addFocus: () => () => {},
    }),
    [],
  );
  return <AssistantContext.Provider value={controls}>{children}</AssistantContext.Provider>;
}
