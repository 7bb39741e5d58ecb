import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface OutgoingFile {
  name: string;
  mediaType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

const folder = (): Directory => new Directory(Paths.cache, 'exports');

/** Offers the file in the share sheet. It is kept afterwards, as another app may still be reading. */
export async function saveFile({ name, mediaType, bytes }: OutgoingFile): Promise<void> {
  // The library leaves these unescaped, and Android then throws on the file's address.
  const file = new File(folder(), name.replace(/[[\]^|]/g, '_'));
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
}

export async function wipeSavedFiles(): Promise<void> {
  if (folder().exists) folder().delete();
}
