import { BOX_SCALE } from '@leads/contract/documents/box-scale';
import type { Page } from '@leads/spec-reader/pages/page';

/** Left, top, right and bottom of each word, in two bytes each. */
export function packBoxes({ lines, width, height }: Page): Uint8Array {
  const words = lines.flat();
  const packed = new DataView(new ArrayBuffer(words.length * 8));
  const put = (at: number, share: number): void =>
    packed.setUint16(at, Math.round(share * BOX_SCALE));
  words.forEach(({ left, top, right, bottom }, word) => {
    put(word * 8, left / width);
    put(word * 8 + 2, top / height);
    put(word * 8 + 4, right / width);
    put(word * 8 + 6, bottom / height);
  });
  return new Uint8Array(packed.buffer);
}

export function unpackBoxes({ buffer, byteOffset, length }: Uint8Array): number[] {
  const packed = new DataView(buffer, byteOffset, length);
  const sides = [];
  for (let at = 0; at < length; at += 2) sides.push(packed.getUint16(at));
  return sides;
}
