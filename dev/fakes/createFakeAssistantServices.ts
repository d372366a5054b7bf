import type { AssistantServices } from '../../src/platform/assistantServices';

export function createFakeAssistantServices(): AssistantServices {
  return {};
}
