import type { DeviceFiles } from '../platform/device-files';

/** `root` holds a folder for each user, named by their id. */
export async function wipeUserFolders(
  files: DeviceFiles,
  root: string,
  exceptUserId?: string,
): Promise<void> {
  for (const userId of await files.list(root)) {
    if (userId !== exceptUserId) await files.remove(`${root}/${userId}`);
  }
}
