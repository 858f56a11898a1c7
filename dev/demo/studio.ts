import sharp, {type OverlayOptions} from 'sharp';
import {drawEmoji, svgOf} from './drawings';

const SIDE = 1200;
const DRAWING_SIDE = 720;

/** Where a product stands, and its longer side, in hundredths of the picture. */
type Spot = [x: number, floor: number, size: number];

interface Staging {
  spots: Spot[];
  props?: (paint: Paint) => string;
}

type Paint = (lightness: number) => string;

const STAGINGS = {
  front: {spots: [[50, 80, 58]]},
  plinth: {
    spots: [[50, 72, 44]],
    props: paint => `
      <rect width="100" height="84" fill="${paint(66)}"/>
      <path d="M20 84V42a30 30 0 0 1 60 0v42z" fill="${paint(88)}"/>
      <path d="M20 84V42a30 30 0 0 1 31.5-30A30 30 0 0 0 23 42v42z" fill="${paint(58)}"/>
      <ellipse cx="55" cy="92" rx="38" ry="6" fill="url(#shadow)"/>
      <path d="M24 71v20a26 4 0 0 0 52 0V71z" fill="url(#round)"/>
      <ellipse cx="50" cy="71" rx="26" ry="4" fill="${paint(97)}"/>`,
  },
  group: {
    spots: [
      [22, 68, 30],
      [78, 68, 30],
      [50, 82, 42],
    ],
  },
} satisfies Record<string, Staging>;

export type View = keyof typeof STAGINGS;

/** A paper sweep under a soft light. */
const sweep = (paint: Paint): string => `
  <linearGradient id="paper" x2="0" y2="1">
    <stop stop-color="${paint(87)}"/><stop offset=".58" stop-color="${paint(82)}"/>
    <stop offset=".7" stop-color="${paint(91)}"/><stop offset="1" stop-color="${paint(88)}"/>
  </linearGradient>
  <radialGradient id="light" cx=".56" cy=".4" r=".6">
    <stop stop-color="white" stop-opacity=".62"/><stop offset="1" stop-color="white" stop-opacity="0"/>
  </radialGradient>
  <radialGradient id="shadow">
    <stop stop-color="${paint(14)}" stop-opacity=".42"/><stop offset=".5" stop-color="${paint(14)}" stop-opacity=".16"/>
    <stop offset="1" stop-color="${paint(14)}" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="round">
    <stop stop-color="${paint(78)}"/><stop offset=".65" stop-color="${paint(95)}"/><stop offset="1" stop-color="${paint(87)}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#paper)"/>
  <rect width="100" height="100" fill="url(#light)"/>`;

const inPixels = (hundredths: number): number =>
  Math.round((hundredths * SIDE) / 100);

async function place(
  product: Buffer,
  [x, floor, size]: Spot,
): Promise<OverlayOptions & {shadow: string}> {
  const {data, info} = await sharp(product)
    .resize(inPixels(size), inPixels(size), {fit: 'inside'})
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  const pool = (spread: number, depth: number): string =>
    `<ellipse cx="${x}" cy="${floor - 0.3}" rx="${(spread * width) / SIDE}" ry="${depth * size}" fill="url(#shadow)"/>`;
  return {
    input: data,
    raw: {width, height, channels},
    left: inPixels(x) - Math.round(width / 2),
    top: inPixels(floor) - height,
    shadow: pool(62, 0.075) + pool(40, 0.028),
  };
}

async function shoot(
  product: Buffer,
  paint: Paint,
  {spots, props}: Staging,
): Promise<Buffer> {
  const placed = await Promise.all(spots.map(spot => place(product, spot)));
  const set = [sweep(paint), props?.(paint), ...placed.map(it => it.shadow)];
  return sharp(svgOf(SIDE, 100, set.join('')))
    .composite(placed)
    .jpeg({quality: 92})
    .toBuffer();
}

/** JPEG product shots of a drawing, on paper of one hue. */
export async function studioShots(
  drawing: string,
  hue: number,
  views: readonly View[],
): Promise<Buffer[]> {
  const product = await sharp(await drawEmoji(drawing, DRAWING_SIDE))
    .trim()
    .png({compressionLevel: 1})
    .toBuffer();
  const paint: Paint = lightness => `hsl(${hue}, 34%, ${lightness}%)`;
  return Promise.all(views.map(view => shoot(product, paint, STAGINGS[view])));
}
