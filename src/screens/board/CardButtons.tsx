import { StyleSheet } from 'react-native';

import type { CardRead } from '../../api/generated';
import { Button } from '../../components/Button';
import { useIsOnline } from '../../store/hooks';
import { useCardActions } from './useCardActions';

type CardButtonsProps = { card: CardRead; size: 'regular' | 'large' };

/** The main actions of a Proposed or Blocked card, as children of a row. */
export function CardButtons({ card, size }: CardButtonsProps) {
  const isOnline = useIsOnline();
  const { runAction, pendingAction } = useCardActions(card);

  function getButtonProps(action: 'approve' | 'reject' | 'redispatch') {
    return {
      size,
      style: styles.button,
      isBusy: pendingAction === action,
      isDisabled: !isOnline || (pendingAction !== undefined && pendingAction !== action),
      onPress: () => runAction(action),
    };
  }

  if (card.state === 'blocked') {
    return <Button label="Redispatch" variant="secondary" {...getButtonProps('redispatch')} />;
  }
  return (
    <>
      <Button label="Reject" variant="secondary" {...getButtonProps('reject')} />
      <Button label="Approve" {...getButtonProps('approve')} />
    </>
  );
}

export function hasCardButtons(card: CardRead): boolean {
  return card.state === 'proposed' || card.state === 'blocked';
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 } });
