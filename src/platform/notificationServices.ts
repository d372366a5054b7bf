export type NotificationServices = {};
