import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const HEALTH_POLL_INTERVAL_MS = 200;

export type TemporaryServer = {apiUrl: string; stop: () => Promise<void>};

const findFreePort = async (): Promise<number> => {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
};

const isHealthy = (apiUrl: string): Promise<boolean> =>
  fetch(`${apiUrl}/health`).then(
    response => response.ok,
    () => false,
  );

/** Starts the dev server on a free port and a database of its own, with its clock at `now`. */
export const startTemporaryServer = async (
  now: string,
): Promise<TemporaryServer> => {
  const port = await findFreePort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const child = spawn(
    'poetry',
    [
      'run',
      'python',
      '-m',
      'dev',
      '--temporary',
      `--port=${port}`,
      `--now=${now}`,
    ],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exit = once(child, 'exit');

  while (!(await isHealthy(apiUrl))) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) {
      throw new Error(
        `The dev server exited with status ${exitStatus} during start-up`,
      );
    }
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  return {
    apiUrl,
    stop: async () => {
      child.kill();
      await exit;
    },
  };
};
