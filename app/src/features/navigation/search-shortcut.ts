/** Only the web has the `/` key. */
export const useSearchShortcut: (openSearch: () => void) => void = () => undefined;
