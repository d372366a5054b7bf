import type { AssistantServices } from '../assistantServices';

export function createNativeAssistantServices(): AssistantServices {
  return {};
}
