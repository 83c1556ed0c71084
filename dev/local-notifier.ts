import type { Notifier, NotifierMessage } from '../src/services/notifier';

export type LocalNotifier = Notifier & { emit(message: NotifierMessage): void };

/** Creates a Notifier that uses no network. `emit` delivers a message to its handlers. */
export function createLocalNotifier(): LocalNotifier {
  const handlers = new Set<(message: NotifierMessage) => void>();
  return {
    register: () => Promise.resolve(),
    onMessage: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit: (message) => handlers.forEach((handler) => handler(message)),
  };
}
