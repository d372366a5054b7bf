import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { TOUCH_TARGET } from '../../theme/measures';

/** Leads from the Done column's heading to the cards that left the board in another way. */
export function ClosedCardsButton({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label="Rejected and cancelled"
      onPress={() => navigation.navigate('ClosedCards', { projectId })}
      style={styles.button}
    >
      <Icon name="archive-outline" color="mutedText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: 'auto',
  },
});
