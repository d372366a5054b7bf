import type { CardRead } from '../../api/generated';
import { CircleButton } from '../../components/CircleButton';
import { type MenuItem, useOverlays } from '../../components/overlays/OverlayContext';
import { useServices } from '../../platform/ServicesContext';
import { useIsOnline } from '../../store/hooks';
import { useCardActions } from './useCardActions';

export function CardMenuButton({ card, onDeleted }: { card: CardRead; onDeleted(): void }) {
  const { clipboard } = useServices();
  const { showMenu, showToast } = useOverlays();
  const isOnline = useIsOnline();
  const { runAction } = useCardActions(card);

  function copyCardText() {
    clipboard.writeText(`${card.title}\n\n${card.description}`.trim());
    showToast('Copied');
  }

  function openMenu() {
    const items: MenuItem[] = [{ label: 'Copy text', icon: 'copy-outline', onPress: copyCardText }];
    const writeOptions = { isDestructive: true, isDisabled: !isOnline };
    if (['approved', 'in_progress', 'blocked'].includes(card.state)) {
      const onPress = () => runAction('cancel');
      items.push({ label: 'Cancel card', icon: 'stop-circle-outline', onPress, ...writeOptions });
    }
    if (card.createdBy === 'user' && ['proposed', 'done'].includes(card.state)) {
      const onPress = async () => (await runAction('delete')) && onDeleted();
      items.push({ label: 'Delete card', icon: 'trash-outline', onPress, ...writeOptions });
    }
    showMenu({ title: card.title, items });
  }

  return <CircleButton label="Card actions" icon="ellipsis-horizontal" onPress={openMenu} />;
}
