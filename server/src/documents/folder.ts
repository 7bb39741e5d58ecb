import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { PDF_EXTENSION } from './file-names';

export interface ProjectFolder {
  projectId: string;
  path: string;
  /** Relative to `path`. */
  pdfs: string[];
}

const nameOrder = new Intl.Collator('en', { numeric: true });

/** Such as the "._manual.pdf" that macOS leaves on shared drives and in archives. */
function isHidden(path: string): boolean {
  return path.split(sep).some((name) => name.startsWith('.') || name === '__MACOSX');
}

/** Each subfolder of `root` with its PDFs at any depth, and the PDFs that lie in none. */
export async function scanFolder(
  root: string,
): Promise<{ folders: ProjectFolder[]; strays: string[] }> {
  const folders: ProjectFolder[] = [];
  const strays: string[] = [];
  const visible = async (path: string, recursive: boolean): Promise<string[]> =>
    (await readdir(path, { recursive })).filter((name) => !isHidden(name)).sort(nameOrder.compare);

  for (const name of await visible(root, false)) {
    const path = join(root, name);
    if (statSync(path, { throwIfNoEntry: false })?.isDirectory()) {
      const pdfs = (await visible(path, true)).filter((file) => PDF_EXTENSION.test(file));
      folders.push({ projectId: name, path, pdfs });
    } else if (PDF_EXTENSION.test(name)) strays.push(path);
  }
  return { folders, strays };
}
