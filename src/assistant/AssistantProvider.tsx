import type { ReactNode } from 'react';

export function AssistantProvider({ children }: { children: ReactNode }) {
  return children;
}
