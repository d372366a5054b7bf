export type AssistantFocus = {
  projectId: string;
  cardId?: string;
  path?: string;
  commitHash?: string;
};

/** While the calling screen is focused, tells the steward what "this" refers to. */
export function useAssistantFocus(_focus: AssistantFocus): void {}
