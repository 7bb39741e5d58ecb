import { randomUUID } from 'node:crypto';
import { appendFileSync, closeSync, openSync, readSync, unlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface StringTable {
  add(text: string): void;
  get(index: number): string | undefined;
  close(): void;
}

const GROUP = 16;
const BYTES_IN_MEMORY = 16 * 2 ** 20;

/** It has no name, so that nothing is left behind however the reading ends. */
function openScratchFile(): number {
  const path = join(tmpdir(), `leads-${randomUUID()}`);
  const file = openSync(path, 'wx+', 0o600);
  unlinkSync(path);
  return file;
}

/**
 * A workbook keeps all its text in one list, which may be most of the file. The strings that cells
 * repeat come early in it, so those stay in memory and the rest go to disk.
 */
export function createStringTable(bytesInMemory = BYTES_IN_MEMORY): StringTable {
  const held: string[] = [];
  let heldBytes = 0;
  let file: number | undefined;
  /** Where each group starts in the file, and where the last one ends. */
  const offsets = [0];
  let unwritten: string[] = [];

  return {
    add(text) {
      if (heldBytes < bytesInMemory) {
        // A copy, since a slice would keep all the XML around it alive.
        held.push(structuredClone(text));
        heldBytes += text.length + 32;
      } else if (unwritten.push(text) === GROUP) {
        const bytes = Buffer.from(JSON.stringify(unwritten));
        appendFileSync((file ??= openScratchFile()), bytes);
        offsets.push((offsets.at(-1) ?? 0) + bytes.length);
        unwritten = [];
      }
    },
    get(index) {
      if (index < held.length) return held[index];
      const rest = index - held.length;
      const group = Math.floor(rest / GROUP);
      const [start, end] = [offsets[group], offsets[group + 1]];
      if (start === undefined) return undefined;
      if (end === undefined || file === undefined) return unwritten[rest % GROUP];
      const bytes = Buffer.allocUnsafe(end - start);
      readSync(file, bytes, { position: start });
      return (JSON.parse(bytes.toString()) as string[])[rest % GROUP];
    },
    close() {
      if (file !== undefined) closeSync(file);
    },
  };
}
