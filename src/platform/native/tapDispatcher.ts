import type { Push, PushMessage } from '../push';

interface TapDispatcher {
  dispatchTap(notificationId: string, message: PushMessage): void;
  subscribe: Push['onReceive'];
}

/** Delivers each notification tap once, holding it until the app subscribes. */
export function createTapDispatcher(): TapDispatcher {
  const listeners = new Set<(message: PushMessage) => void>();
  let pendingMessage: PushMessage | null = null;
  let lastNotificationId: string | null = null;

  function deliverPendingMessage(): void {
    const message = pendingMessage;
    if (message !== null && listeners.size > 0) {
      pendingMessage = null;
      listeners.forEach(listener => listener(message));
    }
  }

  return {
    dispatchTap(notificationId, message) {
      // A tap that launches the app is reported both as an event and as the initial notification.
      if (notificationId !== lastNotificationId) {
        lastNotificationId = notificationId;
        pendingMessage = message;
        deliverPendingMessage();
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      deliverPendingMessage();
      return () => listeners.delete(listener);
    },
  };
}
