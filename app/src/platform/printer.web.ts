import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

const STYLE = `
@page { margin: 40pt }
#printed { display: none }
@media print {
  :root, body { height: auto; margin: 0; overflow: visible; background: #fff; color-scheme: light }
  body > * { display: none !important }
  body > #printed { display: block !important }
}`;

/** While the screen is in front, `html` is what the browser prints, from its own menu too. */
export function usePrinter(html: string | undefined): () => Promise<void> {
  useFocusEffect(
    useCallback(() => {
      if (!html) return undefined;
      const style = Object.assign(document.createElement('style'), { textContent: STYLE });
      const host = Object.assign(document.createElement('div'), { id: 'printed' });
      // The page's styles and the app's must not reach each other.
      host.attachShadow({ mode: 'open' }).innerHTML = html;
      document.body.append(style, host);
      return () => [style, host].forEach((element) => element.remove());
    }, [html]),
  );
  return async () => window.print();
}
