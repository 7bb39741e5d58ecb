import { BOX_SCALE } from '@leads/contract/documents/document';
import type { Page } from '@leads/spec-reader/pages/page';

/** Left, top, right and bottom of each word, in two bytes each. */
export function packBoxes({ lines, width, height }: Page): Uint8Array {
  const words = lines.flat();
  const packed = new DataView(new ArrayBuffer(words.length * 8));
  words.forEach(({ left, top, right, bottom }, word) => {
    [left / width, top / height, right / width, bottom / height].forEach((share, side) =>
      packed.setUint16(word * 8 + side * 2, Math.round(share * BOX_SCALE)),
    );
  });
  return new Uint8Array(packed.buffer);
}

export function unpackBoxes({ buffer, byteOffset, length }: Uint8Array): number[] {
  const packed = new DataView(buffer, byteOffset, length);
  return Array.from({ length: length / 2 }, (_, index) => packed.getUint16(index * 2));
}
