import { useEffect } from 'react';

import { navigationRef } from '../navigation/routes';
import { useSession } from '../session/SessionContext';
import type { AppNotification } from './appNotification';
import { DeliverySetup } from './DeliverySetup';
import { NotificationBanner } from './NotificationBanner';
import { storedBanners, storedCardToOpen } from './storedValues';

function isCardOnScreen({ card }: AppNotification): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'CardDetail' && route.params.cardId === card?.id;
}

/** Shows the in-app banner, and opens the card of a tapped banner or system notification. */
export function NotificationOverlay() {
  const { mode } = useSession();
  const [banners, setBanners] = storedBanners.useValue();
  const [cardToOpen, setCardToOpen] = storedCardToOpen.useValue();

  useEffect(() => {
    if (cardToOpen) {
      const { id: focusedCardId, projectId } = cardToOpen;
      navigationRef.navigate('Project', { projectId, section: 'board', focusedCardId });
      setCardToOpen(null);
    }
  }, [cardToOpen, setCardToOpen]);

  // A new pairing appears nowhere else in the app, so a later notification must not hide it.
  const banner = banners.find(({ kind }) => kind === 'pairing') ?? banners.at(-1);
  const isRedundant = banner !== undefined && isCardOnScreen(banner);
  useEffect(() => {
    if (isRedundant) {
      setBanners(banners.slice(0, -1));
    }
  }, [isRedundant, banners, setBanners]);

  return (
    <>
      {mode === 'paired' && <DeliverySetup />}
      {banner && !isRedundant && (
        <NotificationBanner
          key={banner.id}
          notification={banner}
          otherCount={banners.length - 1}
          onOpen={() => {
            setBanners([]);
            setCardToOpen(banner.card);
          }}
          onDismiss={() => setBanners([])}
        />
      )}
    </>
  );
}
