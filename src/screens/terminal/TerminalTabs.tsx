import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import type { TerminalTab } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../store/hooks';
import { BAR_FONT_SCALE_LIMIT, GUTTER, TOUCH_TARGET } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import { STATUS_APPEARANCE } from './tabAppearance';

type TerminalTabsProps = {
  tabs: TerminalTab[];
  selectedId: string | undefined;
  onSelect(tab: TerminalTab): void;
  onClose(tab: TerminalTab): void;
  onReopenMain(): void;
};

export function TerminalTabs({
  tabs,
  selectedId,
  onSelect,
  onClose,
  onReopenMain,
}: TerminalTabsProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const revealOffset = (x: number) => scrollRef.current?.scrollTo({ x: x - 4 * GUTTER });
  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {!tabs.some(tab => tab.kind === 'main') && (
        <Touchable
          aria-label="Reopen main terminal"
          disabled={!isOnline}
          onPress={onReopenMain}
          style={styles.iconButton}
        >
          <View style={styles.outline} />
          <Icon name="add" size={18} />
        </Touchable>
      )}
      {tabs.map(tab => {
        const isSelected = tab.id === selectedId;
        const status = tab.kind === 'agent' ? STATUS_APPEARANCE[tab.status] : undefined;
        const color = isSelected ? 'text' : 'mutedText';
        return (
          <View
            key={tab.id}
            style={styles.tab}
            onLayout={({ nativeEvent }) => isSelected && revealOffset(nativeEvent.layout.x)}
          >
            <View style={[styles.outline, isSelected && styles.selected]} />
            <Touchable
              role="tab"
              aria-selected={isSelected}
              aria-label={status ? `${tab.title}, ${status.label}` : tab.title}
              onPress={() => onSelect(tab)}
              style={styles.label}
            >
              {status && <Icon name={status.icon} size={15} color={status.color} />}
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                style={styles.title}
              >
                {tab.title}
              </AppText>
            </Touchable>
            <Touchable
              aria-label={`Close ${tab.title}`}
              disabled={!isOnline}
              onPress={() => onClose(tab)}
              style={styles.iconButton}
            >
              <Icon name="close" size={16} color={color} />
            </Touchable>
          </View>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook(palette => ({
  bar: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 4 },
  tab: { flexDirection: 'row' },
  // The pill is drawn inside the touch target.
  outline: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selected: { backgroundColor: palette.selected, borderColor: palette.selected },
  label: { flexDirection: 'row', alignItems: 'center', gap: 5, marginRight: -8, paddingLeft: 14 },
  title: { maxWidth: 160 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
