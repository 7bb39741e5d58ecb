import { checks } from '../acceptance/checks/checks';
import { startInstallation } from '../acceptance/testing/installation';
import { detoxDriver } from './detox-driver';
import { startRelay } from './relay';

let server;
let relay;

beforeAll(async () => {
  server = await startInstallation();
  relay = await startRelay(server.url);
});
afterAll(() => {
  relay?.stop();
  return server?.stop();
});

test.each(Object.entries(checks))('%s', (_, check) => check(detoxDriver(relay), server));
