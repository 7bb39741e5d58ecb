import type { Box } from '../pages/page';

/** Part of a page's picture, in pixels. */
export interface Tile extends Box {
  /** The part that no other tile answers for: a word belongs to the tile that owns its centre. */
  own: Box;
}

/** A legal page at 300 dots an inch is one tile. */
const MAX_PIXELS = 4200 * 2600;
const SIDE = 2400;
/** Half the length of a long word, so that each word is whole in the tile that owns it. */
const MARGIN = 200;

function cuts(length: number): [number, number][] {
  const count = Math.ceil(length / SIDE);
  const at = (index: number): number => Math.round((index * length) / count);
  return Array.from({ length: count }, (_, index) => [at(index), at(index + 1)]);
}

/** Recognition takes many times the memory of its picture, so a large sheet is read in parts. */
export function tilesOf(width: number, height: number): Tile[] {
  const whole = { left: 0, top: 0, right: width, bottom: height };
  if (width * height <= MAX_PIXELS) return [{ ...whole, own: whole }];
  return cuts(height).flatMap(([top, bottom]) =>
    cuts(width).map(([left, right]) => ({
      left: Math.max(left - MARGIN, 0),
      top: Math.max(top - MARGIN, 0),
      right: Math.min(right + MARGIN, width),
      bottom: Math.min(bottom + MARGIN, height),
      own: { left, top, right, bottom },
    })),
  );
}

export function owns({ own }: Tile, { left, top, right, bottom }: Box): boolean {
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  return x >= own.left && x < own.right && y >= own.top && y < own.bottom;
}
