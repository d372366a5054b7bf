import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { CatMark } from '../../components/CatMark';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { BAR_FONT_SCALE_LIMIT, GUTTER, TOUCH_TARGET } from '../../theme/measures';
import { useAssistantControls } from '../AssistantContext';
import { usePanel } from './PanelContext';

type PanelHeaderProps = { subtitle?: string; onChangeProject?(): void };

export function PanelHeader({ subtitle, onChangeProject }: PanelHeaderProps) {
  const { closeAssistant } = useAssistantControls();
  return (
    <GestureDetector gesture={usePanel().headerGesture}>
      <View style={styles.header}>
        <CatMark size={28} />
        <View style={styles.texts}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
            Steward
          </AppText>
          {subtitle ? (
            <AppText
              variant="metadata"
              color="mutedText"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {onChangeProject && (
          <Touchable aria-label="Change project" onPress={onChangeProject} style={styles.button}>
            <Icon name="swap-horizontal" size={20} />
          </Touchable>
        )}
        <Touchable aria-label="Close the steward" onPress={closeAssistant} style={styles.button}>
          <Icon name="close" size={24} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 16,
    paddingBottom: 4,
    paddingLeft: GUTTER,
    paddingRight: 6,
    userSelect: 'none',
  },
  texts: { flex: 1, marginLeft: 10 },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
