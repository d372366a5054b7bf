import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssistantButton } from '../assistant/AssistantButton';
import { useFooterOffset } from '../hooks/useLayout';
import { FOOTER_HEIGHT, GUTTER } from '../theme/measures';
import { EdgeFade } from './EdgeFade';

const MAX_CONTROLS_WIDTH = 480;

/** The row of controls that floats over the bottom of a screen. It ends with the cat button. */
export function ScreenFooter({ children }: { children?: ReactNode }) {
  const bottom = useFooterOffset();
  return (
    <>
      {children ? <EdgeFade edge="bottom" height={bottom + FOOTER_HEIGHT + 8} /> : null}
      <View style={[styles.footer, { bottom }]}>
        <View style={[styles.row, children ? styles.controls : null]}>
          {children}
          <AssistantButton />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  row: {
    width: '100%',
    minHeight: FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
    pointerEvents: 'box-none',
  },
  controls: { maxWidth: MAX_CONTROLS_WIDTH },
});
