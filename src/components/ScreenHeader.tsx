import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BAR_FONT_SCALE_LIMIT, GUTTER } from '../theme/measures';
import { AppText } from './AppText';
import { CircleButton } from './CircleButton';

export type ScreenHeaderProps = {
  title: string;
  /** One line of text. It may contain nested `AppText`. */
  subtitle?: ReactNode;
  /** A root screen has a large title and no back button. */
  isRoot?: boolean;
  /** Replaces the back button's default action. */
  onBack?(): void;
  /** `CircleButton`s at the trailing edge. */
  actions?: ReactNode;
};

export function ScreenHeader({ title, subtitle, isRoot, onBack, actions }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };
  return (
    <View style={styles.header}>
      {!isRoot && (
        <CircleButton label="Back" icon="chevron-back" onPress={onBack ?? navigation.goBack} />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant={isRoot ? 'largeTitle' : 'title'} {...textProps}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="metadata" color="mutedText" {...textProps}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 4,
  },
  titles: { flex: 1 },
});
