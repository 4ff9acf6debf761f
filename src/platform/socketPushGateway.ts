/** The client of the server's revision stream: see server/hallday/revision_stream/protocol.py. */
import attempt from 'lodash/attempt';
import {z} from 'zod';
import type {PushGateway, PushMessage} from './PushGateway';
import type {Unsubscribe} from './types';

const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
const BAD_REQUEST_CODE = 4400;
const ACCESS_ENDED_CODES = [4401, 4404];

const announcementSchema = z.object({revision: z.number()});

/** The jitter keeps phones from reconnecting together after a server restart. */
const getBackoffMs = (failureCount: number): number =>
  Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) *
  (1 - Math.random() / 2);

const openStream = (
  url: string,
  token: string,
  emitMessage: (message: PushMessage) => void,
): Unsubscribe => {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  const connectSocket = (): void => {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({token}));
    socket.onmessage = ({data}) => {
      const announcement = announcementSchema.safeParse(
        attempt(JSON.parse, data),
      );
      if (announcement.success) {
        // Not reset on open: the server accepts a socket before it reaches its database.
        failureCount = 0;
        emitMessage({type: 'revision', revision: announcement.data.revision});
      }
    };
    socket.onclose = ({code = 0}) => {
      if (ACCESS_ENDED_CODES.includes(code)) {
        emitMessage({type: 'accessEnded'});
      } else if (code !== BAD_REQUEST_CODE) {
        reconnectTimer = setTimeout(connectSocket, getBackoffMs(failureCount));
        failureCount += 1;
      }
    };
  };

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores `close` on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
};

export const createSocketPushGateway = (apiUrl: string): PushGateway => {
  const socketUrl = apiUrl.replace(/^http/, 'ws').replace(/\/$/, '');
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    register: ({token, workspaceId}) =>
      openStream(
        `${socketUrl}/workspaces/${workspaceId}/revision-stream`,
        token,
        message => listeners.forEach(listener => listener(message)),
      ),
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
