import type { ActionId, AppNotification } from '../../src/notifications/appNotification';
import type {
  NotificationCenter,
  NotificationPermission,
  NotificationResponse,
} from '../../src/platform/notificationServices';

/** Stands in for the system's notifications. */
export class FakeNotificationCenter implements NotificationCenter {
  permission: NotificationPermission = 'granted';
  /** Every `display` call, withdrawn and replaced notifications included. */
  readonly history: AppNotification[] = [];
  displayed: AppNotification[] = [];
  private responseHandler?: (response: NotificationResponse) => Promise<void>;

  constructor(private readonly onChange = () => {}) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  async display(notification: AppNotification) {
    this.history.push(notification);
    this.setDisplayed([...this.displayed.filter(({ id }) => id !== notification.id), notification]);
  }

  async withdraw(notificationIds: string[]) {
    this.setDisplayed(this.displayed.filter(({ id }) => !notificationIds.includes(id)));
  }

  async withdrawAll() {
    this.setDisplayed([]);
  }

  setResponseHandler(handler: (response: NotificationResponse) => Promise<void>) {
    this.responseHandler = handler;
  }

  /** Presses an action. Like the system, it removes the notification first. */
  async press({ id, card }: Pick<AppNotification, 'id' | 'card'>, actionId: ActionId) {
    await this.withdraw([id]);
    if (card) {
      await this.responseHandler?.({ actionId, card });
    }
  }

  private setDisplayed(notifications: AppNotification[]) {
    this.displayed = notifications;
    this.onChange();
  }
}
