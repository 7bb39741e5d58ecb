import { createPdfRuntime, type Ptr } from '@embedpdf/engine-runtime';

export { NULL_PTR, type Ptr } from '@embedpdf/engine-runtime';

/** Native code: a file that crashes it or never ends takes the process, so a server runs it apart. */
export const { fn: pdfium, mem: memory, fileAccess } = await createPdfRuntime({ prefer: 'native' });

export function offsetBy(pointer: Ptr, bytes: number): Ptr {
  return (pointer + BigInt(bytes)) as Ptr;
}

/** What a call returns through a pointer. */
export function bytesFrom(bytes: number, call: (room: Ptr) => unknown): Uint8Array {
  const room = memory.alloc(bytes);
  call(room);
  const result = memory.readBytes(room, bytes);
  memory.free(room);
  return result;
}

/** Zero where the call fails. */
export function floatsFrom(count: number, call: (room: Ptr) => unknown): Float32Array {
  const { buffer } = bytesFrom(4 * count, (room) => {
    memory.writeBytes(room, new Uint8Array(4 * count));
    call(room);
  });
  return new Float32Array(buffer);
}

/** `bytes` includes the two that end the text. */
export function textFrom(bytes: number, call: (room: Ptr) => unknown): string {
  return bytes > 2
    ? Buffer.from(bytesFrom(bytes, call).buffer, 0, bytes - 2).toString('utf16le')
    : '';
}

const CONFIG = { bytes: 64, version: 2, fontFoldersAt: 8, emptyListAt: 56 };

// With an empty list of font folders, a file reads the same whatever fonts the machine has.
const config = memory.alloc(CONFIG.bytes);
memory.writeBytes(config, new Uint8Array(CONFIG.bytes));
memory.poke(config, 'i32', CONFIG.version);
memory.poke(config, 'ptr', offsetBy(config, CONFIG.emptyListAt), CONFIG.fontFoldersAt);
pdfium.FPDF_InitLibraryWithConfig(config);
