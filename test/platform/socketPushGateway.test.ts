import {createSocketPushGateway} from '../../src/platform/socketPushGateway';

let sockets: FakeSocket[] = [];

class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: {data: string}) => void) | null = null;
  onclose: ((event: {code: number}) => void) | null = null;
  send = jest.fn();
  close = jest.fn(() => this.onclose?.({code: 1005}));

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

const getLatestSocket = () => sockets.at(-1)!;

const registerGateway = () => {
  const gateway = createSocketPushGateway('https://localhost/api/');
  const listener = jest.fn();
  gateway.onMessage(listener);
  return {
    listener,
    unregister: gateway.register({
      token: 'token-1',
      workspaceId: 'workspace-1',
    }),
  };
};

const measureReconnectDelay = () => {
  const closedAt = Date.now();
  getLatestSocket().onclose?.({code: 1006});
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
};

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, {WebSocket: FakeSocket});
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.mocked(Math.random).mockRestore();
});

test('sends the token as the first message, not in the URL', () => {
  registerGateway();

  getLatestSocket().onopen?.();

  expect(getLatestSocket().url).toBe(
    'wss://localhost/api/workspaces/workspace-1/revision-stream',
  );
  expect(getLatestSocket().send.mock.calls).toEqual([['{"token":"token-1"}']]);
});

test('reports an announced revision', () => {
  const {listener} = registerGateway();

  getLatestSocket().onmessage?.({data: '{"revision":7}'});

  expect(listener.mock.calls).toEqual([[{type: 'revision', revision: 7}]]);
});

test.each(['<html>', 'null', '{"other":1}'])('ignores the message %s', data => {
  const {listener} = registerGateway();

  getLatestSocket().onmessage?.({data});

  expect(listener).not.toHaveBeenCalled();
});

test('doubles the reconnect delay up to 30 seconds', () => {
  registerGateway();

  expect(Array.from({length: 7}, measureReconnectDelay)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('resets the delay after a message', () => {
  registerGateway();
  measureReconnectDelay();

  getLatestSocket().onmessage?.({data: '{"revision":7}'});

  expect(measureReconnectDelay()).toBe(1000);
});

test.each([4401, 4404])(
  'reports the close code %d as the end of access',
  code => {
    const {listener} = registerGateway();

    getLatestSocket().onclose?.({code});

    expect(listener.mock.calls).toEqual([[{type: 'accessEnded'}]]);
  },
);

test.each([4400, 4401, 4404])(
  'does not reconnect after the close code %d',
  code => {
    registerGateway();

    getLatestSocket().onclose?.({code});

    expect(jest.getTimerCount()).toBe(0);
  },
);

test('unregistering closes the socket without a reconnect', () => {
  registerGateway().unregister();

  expect(getLatestSocket().close).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('unregistering cancels a pending reconnect', () => {
  const {unregister} = registerGateway();
  getLatestSocket().onclose?.({code: 1006});

  unregister();

  expect(jest.getTimerCount()).toBe(0);
});
