export function NotificationOverlay() {
  return null;
}
