import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Group } from '../components/Group';
import { Row } from '../components/Row';
import { navigationRef } from '../navigation/routes';
import { useSessionManager } from '../session/SessionContext';
import { GUTTER } from '../theme/measures';

/** What the cat button opens before pairing. */
export function StewardIntroduction() {
  const sessionManager = useSessionManager();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="heading">Ask about any project</AppText>
        <AppText color="mutedText">
          The steward answers from the cards, logs and commits on your computer. It never changes
          them.
        </AppText>
        <Group>
          <Row icon="alert-circle-outline" title="Learn why a card is stuck" />
          <Row icon="camera-outline" title="Show a photo or quote code" />
          <Row icon="bulb-outline" title="Turn an answer into a card" />
        </Group>
      </ScrollView>
      <View style={styles.buttons}>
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
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: GUTTER },
  buttons: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 8 },
});
