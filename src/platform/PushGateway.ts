import type {Unsubscribe} from './types';

export type PushRegistration = {token: string; workspaceId: string};

/** `accessEnded` means that the token was revoked or the member removed. No message follows it. */
export type PushMessage =
  {type: 'revision'; revision: number} | {type: 'accessEnded'};

/** Messages are hints to sync sooner than the next poll. Any of them may be lost. */
export type PushGateway = {
  /** Receives the workspace's messages until the returned function is called. */
  register: (registration: PushRegistration) => Unsubscribe;
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
};
