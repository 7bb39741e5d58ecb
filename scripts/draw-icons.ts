// Run `npx tsx scripts/draw-icons.ts` after a change, and commit the pictures.
import { writeFileSync } from 'node:fs';
import { createCanvas, Path2D } from '@napi-rs/canvas';

const WHITE = '#FFFFFF';
const ACCENT = '#8A1C2B';
const DARK_ACCENT = '#F0929C';

/** A wide-flange steel beam in section, 100 units tall, around the origin. */
const BEAM =
  'M-42-50h84v15H18a11 11 0 0 0-11 11v48a11 11 0 0 0 11 11h24v15h-84V35h24A11 11 0 0 0-7 24v-48a11 11 0 0 0-11-11h-24z';

interface Picture {
  pixels: number;
  /** The beam's share of the picture's height. */
  height: number;
  ink?: string;
  ground?: string;
}

const pictures: Record<string, Picture> = {
  'assets/icon.png': { pixels: 1024, height: 0.56, ground: ACCENT },
  'assets/icon-dark.png': { pixels: 1024, height: 0.56, ink: DARK_ACCENT },
  // Android may mask all but a circle of 61% of this one, and tints it for themed icons.
  'assets/adaptive-icon.png': { pixels: 1024, height: 0.38 },
  'assets/notification-icon.png': { pixels: 96, height: 0.8 },
  // Android 12 masks these to a circle.
  'assets/splash.png': { pixels: 1024, height: 0.5, ink: ACCENT },
  'assets/splash-dark.png': { pixels: 1024, height: 0.5, ink: DARK_ACCENT },
  'public/apple-touch-icon.png': { pixels: 180, height: 0.56, ground: ACCENT },
  'public/icon-192.png': { pixels: 192, height: 0.56, ground: ACCENT },
  'public/icon-512.png': { pixels: 512, height: 0.56, ground: ACCENT },
};

function draw({ pixels, height, ink = WHITE, ground }: Picture): Buffer {
  const canvas = createCanvas(pixels, pixels);
  const pen = canvas.getContext('2d');
  pen.fillStyle = ground ?? 'transparent';
  pen.fillRect(0, 0, pixels, pixels);
  const scale = (pixels * height) / 100;
  pen.setTransform(scale, 0, 0, scale, pixels / 2, pixels / 2);
  pen.fillStyle = ink;
  pen.fill(new Path2D(BEAM));
  return canvas.toBuffer('image/png');
}

for (const [file, picture] of Object.entries(pictures)) writeFileSync(`app/${file}`, draw(picture));
writeFileSync(
  'app/public/favicon.svg',
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-80 -80 160 160"><rect x="-80" y="-80" width="160" height="160" rx="20" fill="${ACCENT}"/><path d="${BEAM}" fill="${WHITE}"/></svg>\n`,
);
