import { Stack } from '../navigation/routes';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export const notificationScreens = (
  <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
);
