import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AssistantButton } from '../../assistant/AssistantButton';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CatMark } from '../../components/CatMark';
import { EdgeFade } from '../../components/EdgeFade';
import { Icon, type IconName } from '../../components/Icon';
import { useFooterOffset } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { useSessionManager } from '../../session/SessionContext';
import { RADII } from '../../theme/measures';
import type { ColorName } from '../../theme/palette';
import { createCardSurface } from '../../theme/surfaces';
import { createStyleHook } from '../../theme/useTheme';

const HIGHLIGHTS: { icon: IconName; color: ColorName; title: string; detail: string }[] = [
  {
    icon: 'bulb-outline',
    color: 'proposed',
    title: 'Approve work from anywhere',
    detail: 'An agent on your computer starts at once.',
  },
  {
    icon: 'sync-outline',
    color: 'link',
    title: 'Keep agents moving',
    detail: 'See why a card is stuck and send it back.',
  },
  {
    icon: 'lock-closed-outline',
    color: 'success',
    title: 'Straight to your computer',
    detail: 'No account, no relay and no tracking.',
  },
];

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const sessionManager = useSessionManager();
  const padding = {
    paddingTop: useSafeAreaInsets().top + 16,
    paddingBottom: useFooterOffset() + 4,
  };
  return (
    <View style={[styles.column, padding]}>
      <View style={styles.scrollArea}>
        <ScrollView
          contentContainerStyle={styles.introduction}
          showsVerticalScrollIndicator={false}
        >
          <View style={styles.appIcon}>
            <CatMark size={52} color="onPrimary" />
          </View>
          <AppText role="heading" variant="largeTitle" style={styles.name}>
            Moggy
          </AppText>
          <AppText color="mutedText" style={styles.tagline}>
            Follow and steer the coding agents on your own computer.
          </AppText>
          {HIGHLIGHTS.map(({ icon, color, title, detail }) => (
            <View key={title} style={styles.highlight}>
              <View style={styles.highlightIcon}>
                <Icon name={icon} color={color} size={22} />
              </View>
              <View style={styles.highlightTexts}>
                <AppText variant="bodyStrong">{title}</AppText>
                <AppText variant="detail" color="mutedText">
                  {detail}
                </AppText>
              </View>
            </View>
          ))}
        </ScrollView>
        <EdgeFade edge="bottom" height={16} />
      </View>
      <Button label="Pair a computer" size="large" onPress={() => navigation.navigate('Pairing')} />
      <View style={styles.lastRow}>
        <Button
          style={styles.demoButton}
          label="Try the demo"
          size="large"
          variant="secondary"
          onPress={() => sessionManager.enterDemo()}
        />
        <AssistantButton />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  column: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    flex: 1,
    gap: 10,
    paddingHorizontal: 24,
  },
  scrollArea: { flex: 1 },
  introduction: { flexGrow: 1, justifyContent: 'center', paddingBottom: 16 },
  appIcon: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.window,
    backgroundColor: palette.primary,
  },
  name: { marginTop: 20, fontSize: 36, lineHeight: 44 },
  tagline: { marginTop: 4, marginBottom: 16, fontSize: 18, lineHeight: 25 },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: 14, marginTop: 16 },
  highlightIcon: {
    ...createCardSurface(palette),
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlightTexts: { flex: 1 },
  lastRow: { flexDirection: 'row', gap: 10 },
  demoButton: { flex: 1 },
}));
