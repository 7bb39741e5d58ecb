/** Box coordinates are in these parts of the page's width and height. */
export const BOX_SCALE = 10_000;
