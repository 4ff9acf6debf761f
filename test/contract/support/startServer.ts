import {
  startTemporaryServer,
  type TemporaryServer,
} from '../../../dev/temporaryServer';
import {NOW} from '../../support/factories';

declare global {
  var contractServer: TemporaryServer;
}

export default async function startServer() {
  globalThis.contractServer = await startTemporaryServer(NOW);
  process.env.API_URL = globalThis.contractServer.apiUrl;
}
