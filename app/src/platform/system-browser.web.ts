import type { SystemBrowser } from './system-browser';

export const systemBrowser: SystemBrowser = {
  returnTo: 'web',
  async signInAt(url) {
    window.location.assign(url);
    return undefined;
  },
};
