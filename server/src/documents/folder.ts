import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { PDF_EXTENSION } from './file-names';

export interface ProjectFolder {
  projectId: string;
  path: string;
  /** Relative to `path`. */
  pdfs: string[];
  /** Files of other kinds, such as a zip file of drawings. */
  others: string[];
}

const nameOrder = new Intl.Collator('en', { numeric: true });
const SYSTEM_NAMES = ['__MACOSX', 'Thumbs.db', 'desktop.ini'];

/** Such as the "._manual.pdf" that macOS leaves on shared drives and in archives. */
function isHidden(path: string): boolean {
  return path.split(sep).some((name) => name.startsWith('.') || SYSTEM_NAMES.includes(name));
}

function isFolder(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

/** Each subfolder of `root` with its files at any depth, and the PDFs that lie in none. */
export async function scanFolder(
  root: string,
): Promise<{ folders: ProjectFolder[]; strays: string[] }> {
  const folders: ProjectFolder[] = [];
  const strays: string[] = [];
  const visible = async (path: string, recursive: boolean): Promise<string[]> =>
    (await readdir(path, { recursive })).filter((name) => !isHidden(name)).sort(nameOrder.compare);

  for (const name of await visible(root, false)) {
    const path = join(root, name);
    if (isFolder(path)) {
      const files = (await visible(path, true)).filter((file) => !isFolder(join(path, file)));
      const pdfs = files.filter((file) => PDF_EXTENSION.test(file));
      const others = files.filter((file) => !PDF_EXTENSION.test(file));
      folders.push({ projectId: name, path, pdfs, others });
    } else if (PDF_EXTENSION.test(name)) strays.push(path);
  }
  return { folders, strays };
}
