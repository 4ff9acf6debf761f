import {signInThroughApi} from '../../dev/apiFixtures';
import {startTemporaryServer} from '../../dev/temporaryServer';
import {DEMO_EMAILS} from '../../dev/testLogins';
import {START_TIME} from './clock';

const VITE_OPTIONS = {
  configFile: 'dev/preview/vite.config.mts',
  logLevel: 'error',
} as const;

/** Starts the real server and a build of the preview. Workers read the addresses from the environment. */
export default async function startServers() {
  const {build, preview} = await import('vite');
  const {apiUrl, stop: stopApiServer} = await startTemporaryServer(START_TIME);
  try {
    process.env.VITE_API_URL = apiUrl;
    for (const [role, email] of Object.entries(DEMO_EMAILS)) {
      process.env[`DEMO_TOKEN_${role}`] = (
        await signInThroughApi({apiUrl}, email)
      ).token;
    }
    await build(VITE_OPTIONS);
    const previewServer = await preview({...VITE_OPTIONS, preview: {port: 0}});
    process.env.PREVIEW_URL = previewServer.resolvedUrls!.local[0];
    return () => Promise.all([previewServer.close(), stopApiServer()]);
  } catch (error) {
    await stopApiServer();
    throw error;
  }
}
