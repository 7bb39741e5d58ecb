export default function stopServer() {
  return globalThis.installation.stop();
}
