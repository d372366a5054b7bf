import { useCallback, useState } from 'react';

import type { EmailStatus } from '../api/generated';
import { Group } from '../components/Group';
import { Row } from '../components/Row';
import { SectionLabel } from '../components/SectionLabel';
import { useServices } from '../platform/ServicesContext';
import { useForegroundEffect } from './useForegroundEffect';

const MODE_TEXTS = {
  connection: {
    title: 'Arrives at once',
    subtitle:
      'While notifications are on, Moggy stays connected to your computer, also after a restart. Android shows this as a silent notification.',
  },
  refresh: {
    title: 'Late while Moggy is closed',
    subtitle:
      'Moggy uses no push service, so notifications arrive at once only while it’s open. Otherwise iOS lets it check every 15 minutes at best, often hours apart, and never after you swipe it away. You catch up when you open it.',
  },
};

const EMAIL_TEXTS: Record<EmailStatus, { title: string; subtitle: string }> = {
  off: {
    title: 'Email is off',
    subtitle:
      'To get an email when a notification doesn’t reach you, add an [email] section to config.toml on your computer.',
  },
  on: {
    title: 'Email is on',
    subtitle:
      'If a notification hasn’t reached you after 5 minutes, your computer sends an email with no card text, at most every 30 minutes.',
  },
  failing: {
    title: 'Email isn’t working',
    subtitle:
      'Your computer couldn’t send the last one. Check the [email] section of its config.toml. The output of “moggy serve” names the cause.',
  },
};

/** Says what this device does and does not get while the app is not on screen. */
export function DeliveryGroup({ emailStatus }: { emailStatus: EmailStatus }) {
  const { backgroundDelivery } = useServices();
  const [isBatteryOptimized, setIsBatteryOptimized] = useState(false);
  useForegroundEffect(
    useCallback(
      async () => setIsBatteryOptimized(await backgroundDelivery.isBatteryOptimized()),
      [backgroundDelivery],
    ),
  );
  return (
    <>
      <SectionLabel label="In the background" />
      <Group>
        <Row icon="moon-outline" {...MODE_TEXTS[backgroundDelivery.mode]} />
        {isBatteryOptimized && (
          <Row
            icon="battery-half-outline"
            iconColor="waiting"
            title="Battery saving can delay them"
            subtitle="Find Moggy in the list and turn off battery optimization."
            onPress={backgroundDelivery.openBatterySettings}
          />
        )}
        <Row
          icon="mail-outline"
          iconColor={emailStatus === 'failing' ? 'danger' : undefined}
          {...EMAIL_TEXTS[emailStatus]}
        />
      </Group>
    </>
  );
}
