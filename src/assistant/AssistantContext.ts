import { createRequiredContext } from '../utils/createRequiredContext';
import type { AssistantFocus } from './useAssistantFocus';

export type AssistantControls = {
  toggleAssistant(): void;
  openAssistant(): void;
  /** Returns a function that removes `focus` again. */
  addFocus(focus: AssistantFocus): () => void;
};

export const [AssistantContext, useAssistantControls] =
  createRequiredContext<AssistantControls>('AssistantContext');
