export type AssistantServices = {};
