/** The https addresses that open in the installed app. Signing in and the API stay in the browser. */
export const LINKED_PREFIXES = ['/projects/', '/companies/', '/contacts/', '/documents/'];
