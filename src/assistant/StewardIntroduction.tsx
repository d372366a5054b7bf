import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { navigationRef } from '../navigation/routes';
import { useSessionManager } from '../session/SessionContext';
import { GUTTER } from '../theme/measures';

/** What the cat button opens before pairing. */
export function StewardIntroduction() {
  const sessionManager = useSessionManager();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.texts}>
        <AppText variant="heading">Ask about any project, from any screen</AppText>
        <AppText color="mutedText">
          The steward explains what is stuck and why, from the cards, logs and commits on your
          computer. It never changes them.
        </AppText>
      </View>
      <Button
        label="Pair a computer"
        size="large"
        onPress={() => navigationRef.navigate('Pairing')}
      />
      <Button
        label="Try the demo"
        size="large"
        variant="secondary"
        onPress={() => sessionManager.enterDemo()}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 10, padding: GUTTER, paddingBottom: 0 },
  texts: { flexGrow: 1, gap: 10, marginBottom: 10 },
});
