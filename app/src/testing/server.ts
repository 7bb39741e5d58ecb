import { operatorOf } from '@leads/acceptance/testing/operator';
import { network } from './network';

/**
 * Connects the phone to the real, built server. All files share it, and each runs once as each
 * phone, so a test that changes a record gives it an id of its own.
 */
export function withServer() {
  const server = operatorOf(JSON.parse(process.env.TEST_SERVER));
  network.serverUrl = server.url;
  return server;
}
