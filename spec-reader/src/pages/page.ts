/** In points from the top left of the page as it is shown: cropped, and turned by its rotation. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Word extends Box {
  /** Never empty, and without spaces or control characters. */
  text: string;
}

export interface Page {
  /** From 1. */
  number: number;
  width: number;
  height: number;
  /** In the order in which the file draws them. No line is empty. */
  lines: Word[][];
  /** False when the page shows writing that `lines` does not hold. A blank page is readable. */
  readable: boolean;
}
