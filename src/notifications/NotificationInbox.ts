import { AppState } from 'react-native';

import type { Outbox, PushGateway } from '../platform/notificationServices';
import type { Services } from '../platform/services';
import type { Pairing } from '../session/pairing';
import type { Session } from '../session/SessionManager';
import type { AppNotification } from './appNotification';
import { EnvelopeReader } from './EnvelopeReader';
import { storedBanners, storedDisplayedIds } from './storedValues';

// iOS ends a background refresh after 30 s.
const CATCH_UP_TIMEOUT_MS = 20_000;

/** Displays each of a paired session's notifications once, and withdraws it when it is obsolete. */
export class NotificationInbox {
  private readonly gateway: PushGateway;
  private readonly reader: EnvelopeReader;
  private readonly outboxListeners = new Set<() => void>();
  private queue = Promise.resolve();

  constructor(
    private readonly services: Services,
    private readonly session: Session,
    pairing: Pairing,
  ) {
    this.reader = new EnvelopeReader(pairing);
    this.gateway = services.createPushGateway(session.connection);
    this.gateway.register(outbox => this.enqueueOutbox(outbox));
  }

  /** Resolves once the host's current outbox has been handled, or after a timeout. */
  catchUp(): Promise<void> {
    return new Promise(resolve => {
      const finish = () => {
        clearTimeout(timer);
        this.outboxListeners.delete(finish);
        resolve();
      };
      const timer = setTimeout(finish, CATCH_UP_TIMEOUT_MS);
      this.outboxListeners.add(finish);
      this.gateway.requestOutbox();
    });
  }

  private enqueueOutbox(outbox: Outbox): void {
    this.queue = this.queue
      .then(() => this.handleOutbox(outbox))
      // The envelopes stay unacknowledged, so the host sends them again.
      .catch(error => console.warn('Cannot display the notification outbox:', error))
      .then(() => this.outboxListeners.forEach(listener => listener()));
  }

  private async handleOutbox({ envelopes, activeIds }: Outbox): Promise<void> {
    const { store, persistor } = this.session;
    for (const envelope of envelopes) {
      const displayedIds = storedDisplayedIds.get(store);
      const isNew = !displayedIds.includes(envelope.id);
      if (isNew && (await this.display(this.reader.readNotification(envelope)))) {
        storedDisplayedIds.set(store, [...displayedIds, envelope.id]);
      }
    }
    const handledIds = envelopes
      .map(envelope => envelope.id)
      .filter(id => storedDisplayedIds.get(store).includes(id));
    await this.withdrawObsolete(activeIds);
    if (handledIds.length > 0) {
      // If the acknowledgement is lost, the stored ids prevent a repeat after a restart.
      await persistor?.flush();
      this.gateway.acknowledge(handledIds);
    }
  }

  /** Resolves to false if the user could not see it, which leaves it to the host's email. */
  private async display(notification: AppNotification): Promise<boolean> {
    const { notificationCenter } = this.services;
    const { store } = this.session;
    const isForeground = AppState.currentState === 'active';
    // The test button has to exercise the system's notifications.
    const prefersSystem = !isForeground || notification.kind === 'test';
    if (prefersSystem && (await notificationCenter.getPermission()) === 'granted') {
      await notificationCenter.display(notification);
      return true;
    }
    if (isForeground) {
      storedBanners.set(store, [...storedBanners.get(store), notification]);
    }
    return isForeground;
  }

  private async withdrawObsolete(activeIds: string[]): Promise<void> {
    const { store } = this.session;
    const displayedIds = storedDisplayedIds.get(store);
    const obsoleteIds = displayedIds.filter(id => !activeIds.includes(id));
    if (obsoleteIds.length === 0) {
      return;
    }
    await this.services.notificationCenter.withdraw(obsoleteIds);
    const activeBanners = storedBanners.get(store).filter(({ id }) => activeIds.includes(id));
    storedBanners.set(store, activeBanners);
    const remainingIds = displayedIds.filter(id => activeIds.includes(id));
    storedDisplayedIds.set(store, remainingIds);
  }
}
