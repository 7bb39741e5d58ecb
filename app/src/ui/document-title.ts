/** Names the browser's tab and history entry. A phone has neither. */
export const useDocumentTitle: (title: string) => void = () => undefined;
