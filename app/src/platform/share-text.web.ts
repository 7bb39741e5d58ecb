import { copyText } from './clipboard';
import type { ShareOutcome } from './share-text';

/** Many desktop browsers have no share sheet, and there the text is copied. */
export async function shareText(title: string, text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ title, text });
    return 'offered';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'offered';
    return (await copyText(text)) ? 'copied' : 'failed';
  }
}
