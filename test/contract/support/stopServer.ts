export default async function stopServer() {
  await globalThis.contractServer.stop();
}
