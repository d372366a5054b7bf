import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { SectionName } from '../../navigation/routes';
import { FOOTER_HEIGHT } from '../../theme/measures';
import { createFloatingSurface } from '../../theme/surfaces';
import { createStyleHook } from '../../theme/useTheme';

const TABS: { name: SectionName; label: string; icon: IconName }[] = [
  { name: 'board', label: 'Board', icon: 'albums-outline' },
  { name: 'git', label: 'Git', icon: 'git-branch-outline' },
  { name: 'files', label: 'Files', icon: 'folder-outline' },
  { name: 'terminal', label: 'Terminal', icon: 'terminal-outline' },
];

type SectionSwitcherProps = { selectedName: SectionName; onSelect(name: SectionName): void };

export function SectionSwitcher({ selectedName, onSelect }: SectionSwitcherProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.capsule}>
      {TABS.map(({ name, label, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'text' : 'mutedText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Icon name={icon} color={color} />
            <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  capsule: {
    ...createFloatingSurface(palette),
    flex: 1,
    height: FOOTER_HEIGHT,
    flexDirection: 'row',
    padding: 4,
    borderRadius: FOOTER_HEIGHT / 2,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: 26 },
  selected: { backgroundColor: palette.selected },
}));
