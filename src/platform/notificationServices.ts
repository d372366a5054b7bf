import type { Envelope } from '../api/generated';
import type { HostConnection } from '../api/HostConnection';
import type { ActionId, AppNotification, CardReference } from '../notifications/appNotification';

/** Android reports "denied" also before the first request. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** A tap on a system notification is the action "open". */
export type NotificationResponse = { actionId: ActionId; card: CardReference };

/** The system's notifications. */
export type NotificationCenter = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces a displayed notification of the same id. */
  display(notification: AppNotification): Promise<void>;
  withdraw(notificationIds: string[]): Promise<void>;
  withdrawAll(): Promise<void>;
  /** Also reports the tap that launched the app. The app stays awake until `handler` resolves. */
  setResponseHandler(handler: (response: NotificationResponse) => Promise<void>): void;
};

/** Keeps notifications arriving while no screen is visible. */
export type BackgroundDelivery = {
  /** "connection": a service holds the socket. "refresh": the system wakes the app at times. */
  mode: 'connection' | 'refresh';
  setEnabled(isEnabled: boolean): Promise<void>;
  /** The system gives the app time to run until `handler` resolves. */
  setWakeHandler(handler: () => Promise<void>): void;
  isBatteryOptimized(): Promise<boolean>;
  openBatterySettings(): void;
};

export type Outbox = {
  /** Unacknowledged envelopes, oldest first. */
  envelopes: Envelope[];
  /** Every notification that still applies. */
  activeIds: string[];
};

/** Carries ciphertext from the host. An envelope may arrive again until it is acknowledged. */
export type PushGateway = {
  /** Registers the device for the lifetime of the connection. */
  register(onOutbox: (outbox: Outbox) => void): void;
  /** Requests every unacknowledged envelope again. */
  requestOutbox(): void;
  acknowledge(envelopeIds: string[]): void;
};

export type NotificationServices = {
  notificationCenter: NotificationCenter;
  backgroundDelivery: BackgroundDelivery;
  createPushGateway(connection: HostConnection): PushGateway;
};
