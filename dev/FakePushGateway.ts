import type {
  PushGateway,
  PushMessage,
  PushRegistration,
} from '../src/platform/PushGateway';
import type {Unsubscribe} from '../src/platform/types';

/** Records its calls and emits test messages. It opens no connection. */
export class FakePushGateway implements PushGateway {
  /** Every call of `register`, oldest first. */
  registrations: PushRegistration[] = [];
  activeRegistrationCount = 0;
  private listeners = new Set<(message: PushMessage) => void>();

  register(registration: PushRegistration): Unsubscribe {
    this.registrations.push(registration);
    this.activeRegistrationCount += 1;
    return () => {
      this.activeRegistrationCount -= 1;
    };
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitMessage(message: PushMessage): void {
    this.listeners.forEach(listener => listener(message));
  }
}
