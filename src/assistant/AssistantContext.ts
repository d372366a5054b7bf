import { createRequiredContext } from '../utils/createRequiredContext';

export type AssistantFocus = {
  projectId: string;
  cardId?: string;
  path?: string;
  commitHash?: string;
};

export type AssistantControls = {
  openAssistant(): void;
  closeAssistant(): void;
  toggleAssistant(): void;
  /** Returns a function that removes `focus` again. */
  addFocus(focus: AssistantFocus): () => void;
};

export const [AssistantContext, useAssistantControls] =
  createRequiredContext<AssistantControls>('AssistantContext');
