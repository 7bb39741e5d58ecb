import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

type Functions = Omit<WrappedPdfiumModule, 'pdfium'>;
type Unwrapped = Record<keyof Functions, (...pointersAndNumbers: number[]) => number>;

export interface Pdfium {
  /** The bare exports. The package's wrappers cost more than most of the calls that they make. */
  call: Unwrapped;
  runtime: WrappedPdfiumModule['pdfium'];
  /** Room for the numbers that a call returns through a pointer. */
  scratch: number;
}

const SCRATCH_BYTES = 32;
const MAX_MEMORY_BYTES = 1024 ** 3;
const WASM_PAGE_BYTES = 65_536;

/** A small file can unpack to gigabytes, and a thread's own limits leave WebAssembly out. */
function capGrowth(memory: WebAssembly.Memory): void {
  const grow = memory.grow.bind(memory);
  memory.grow = (pages) => {
    const bytes = memory.buffer.byteLength + pages * WASM_PAGE_BYTES;
    if (bytes > MAX_MEMORY_BYTES) throw new RangeError('PDFium is out of memory');
    return grow(pages);
  };
}

export async function loadPdfium(): Promise<Pdfium> {
  const wasm = readFileSync(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'));
  // Without its binary, the package fetches one from a CDN.
  const { pdfium: runtime } = await init({
    wasmBinary: new Uint8Array(wasm).buffer,
    printErr: () => undefined,
  });
  const call = runtime.wasmExports as unknown as Unwrapped & { memory: WebAssembly.Memory };
  capGrowth(call.memory);
  call.PDFiumExt_Init();
  return { call, runtime, scratch: runtime.wasmExports.malloc(SCRATCH_BYTES) };
}

/** One of the floats that the last call left in `scratch`. */
export function floatAt({ runtime, scratch }: Pdfium, index: number): number {
  return runtime.HEAPF32[scratch / 4 + index] ?? 0;
}

/** Lends `use` a copy of an ASCII string in PDFium's memory. */
export function withString<T>({ runtime }: Pdfium, text: string, use: (at: number) => T): T {
  const pointer = runtime.wasmExports.malloc(text.length + 1);
  runtime.stringToUTF8(text, pointer, text.length + 1);
  const result = use(pointer);
  runtime.wasmExports.free(pointer);
  return result;
}
