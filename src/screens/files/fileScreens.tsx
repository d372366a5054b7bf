import { Stack } from '../../navigation/routes';
import { FileViewerScreen } from './FileViewerScreen';

export const fileScreens = (
  // A swipe from anywhere would take horizontal scrolling from the code, so only the edge goes back.
  <Stack.Screen
    name="FileViewer"
    component={FileViewerScreen}
    options={{ fullScreenGestureEnabled: false }}
  />
);
