import { Share } from 'react-native';

export type ShareOutcome = 'offered' | 'copied' | 'failed';

/** Offers plain text to other apps. Closing the system's sheet is no failure. */
export function shareText(title: string, text: string): Promise<ShareOutcome> {
  return Share.share({ title, message: text }, { subject: title }).then(
    () => 'offered',
    () => 'failed',
  );
}
