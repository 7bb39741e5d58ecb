import type { OutgoingFile } from './save-file';

/** Safari reads the file some time after the click. */
const KEPT_FOR_MS = 60_000;

export async function saveFile({ name, mediaType, bytes }: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_FOR_MS);
}

/** A download belongs to the user, so the app keeps nothing. */
export async function wipeSavedFiles(): Promise<void> {}
