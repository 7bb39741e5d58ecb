/** Word between browser tabs that something they both store has changed. */
export interface OtherTabs {
  tell(subject: string): void;
  watch(subject: string, onChange: () => void): () => void;
}

/** A phone runs one copy of the app. */
export const otherTabs: OtherTabs = {
  tell: () => undefined,
  watch: () => () => undefined,
};
