import { keychain } from './keychain';
import { location } from './location';
import { network } from './network';
import { resetTray } from './notifications';
import { uninstall } from './storage';

/** Leaves nothing of the phone that was used before. */
export async function newPhone() {
  Object.assign(keychain, { values: new Map(), isLocked: false });
  Object.assign(network, {
    isConnected: true,
    blocksSockets: false,
    requests: [],
    intercept: undefined,
  });
  Object.assign(location, { position: undefined, timesAsked: 0 });
  resetTray();
  await uninstall();
}
