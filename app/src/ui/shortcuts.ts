/** What each key does, by its `KeyboardEvent.key`. */
export type Shortcuts = Record<string, () => void>;

/** A phone has no keys to listen to. */
export const useShortcuts: (shortcuts: Shortcuts) => void = () => undefined;
