import type { AssistantServices } from '../../src/platform/assistantServices';

export function createPreviewAssistantServices(): AssistantServices {
  return {};
}
