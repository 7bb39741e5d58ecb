import { startInstallation } from '@leads/acceptance/testing/installation';

/** One server for the whole run, since a start costs more than most files of tests do. */
export default async function startServer() {
  globalThis.installation = await startInstallation();
  process.env.TEST_SERVER = JSON.stringify(globalThis.installation.access);
}
