import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../theme/useTheme';
import { EdgeFade } from './EdgeFade';
import { OfflineNotice } from './OfflineNotice';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type ScreenProps = ScreenHeaderProps & {
  /** Fixed controls between the header and the content, such as tabs. */
  toolbar?: ReactNode;
  /** Usually a `ScreenFooter`. Lists stay clear of it with `useFooterClearance`. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every screen: safe area, header, offline notice, content and floating footer. */
export function Screen({ toolbar, footer, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <ScreenHeader {...headerProps} />
      <OfflineNotice />
      {toolbar}
      <View style={styles.content}>
        {children}
        <EdgeFade edge="top" height={8} />
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  screen: { flex: 1, backgroundColor: palette.canvas },
  content: { flex: 1 },
}));
