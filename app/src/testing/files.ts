import { Directory, File, Paths } from 'expo-file-system';

// jest-expo backs expo-file-system with a file system in memory.

function filesIn(folder: Directory): File[] {
  return folder.list().flatMap((each) => (each instanceof Directory ? filesIn(each) : each));
}

export function allFiles() {
  return [Paths.document, Paths.cache].flatMap(filesIn);
}

/** The bytes of every whole PDF that the app has saved. */
export function cachedPdfs() {
  return allFiles()
    .filter(({ extension }) => extension === '.pdf')
    .map((file) => Buffer.from(file.bytesSync()));
}

/** As the system does when it runs short of space. */
export function purgeCache(extension?: string) {
  for (const file of filesIn(Paths.cache)) {
    if (!extension || file.extension === extension) file.delete();
  }
}

export function eraseFiles() {
  for (const folder of [Paths.document, Paths.cache])
    folder.list().forEach((each) => each.delete());
}

/** Stands in for a page that the bundler would ship with the app. */
export const bundledPage = () => ({
  async downloadAsync() {
    const file = new File(Paths.bundle, 'page.html');
    file.write('<!doctype html>');
    return { localUri: file.uri };
  },
});
