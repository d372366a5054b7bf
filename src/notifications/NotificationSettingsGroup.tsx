export function NotificationSettingsGroup() {
  return null;
}
