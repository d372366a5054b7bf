import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { GUTTER, HEADER_BUTTON_SIZE } from '../../../theme/measures';

export type FileFrameProps = {
  title: string;
  subtitle: string;
  actions: ReactNode;
  toolbar: ReactNode;
  children: ReactNode;
};

/** Frames a file as a whole screen. */
export function ScreenFrame(props: FileFrameProps) {
  return <Screen {...props} footer={<ScreenFooter />} />;
}

/** Frames a file beside the tree, on a screen that has its own header and footer. */
export function PaneFrame({ title, subtitle, actions, toolbar, children }: FileFrameProps) {
  return (
    <>
      <View style={styles.header}>
        <View style={styles.fill}>
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="metadata" color="mutedText" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
        {actions}
      </View>
      {toolbar}
      <View style={styles.fill}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: GUTTER,
    marginTop: 12,
    marginBottom: 4,
  },
  fill: { flex: 1 },
});
