import type { Notification, PushToken } from '../api/types';

export type PushPayload = Omit<Notification, 'read' | 'createdAt'>;
export type PushHandler = (payload: PushPayload) => void;

/** The phone's push service. Each `on…` function returns a function that removes its handler. */
export type PushGateway = {
  /** Shows the system's prompt if the system still allows one, and returns whether pushes may be shown. */
  requestPermission: () => Promise<boolean>;
  /** Needs no permission, so pushes appear as soon as the user allows them in the system's settings. */
  registerToken: () => Promise<PushToken>;
  /** Removes the app's notifications from the phone and invalidates its token, which can need a network. */
  unregisterToken: () => Promise<void>;
  /** For pushes that arrive in the foreground. The system does not show those. */
  onReceive: (handler: PushHandler) => () => void;
  /** For taps on the system's notifications, including the tap that started the app. Each is reported once. */
  onTap: (handler: PushHandler) => () => void;
};
