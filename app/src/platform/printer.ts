import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

/** In points. Android takes them from the page's own style instead. */
const MARGIN = 40;

/** The function that offers `html`, the content of a page's body, to the system's print dialog. */
export function usePrinter(html: string | undefined): () => Promise<void> {
  const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };
  const pageMargin = Platform.OS === 'android' ? MARGIN : 0;
  return async () => {
    const page = `<!doctype html><meta charset="utf-8">
      <style>@page { margin: ${pageMargin}pt } body { margin: 0 }</style>${html ?? ''}`;
    await printAsync({ html: page, margins }).catch((error: { code?: string }) => {
      // iOS reports a dialog that was closed as a failure.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  };
}
