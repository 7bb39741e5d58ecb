import type { Vault } from './vault';

const KEY = 'has-cookie';

/** The token is in an HttpOnly cookie, which scripts cannot see. This notes only that there is one. */
export const vault: Vault = {
  refreshTokenIn: 'cookie',
  read: async () => (localStorage.getItem(KEY) ? {} : null),
  write: async () => localStorage.setItem(KEY, 'yes'),
  clear: async () => localStorage.removeItem(KEY),
};
