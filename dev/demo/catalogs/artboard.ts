import sharp from 'sharp';
import type {Box} from '../../../rules/boxes';
import {cropToPage} from '../../../rules/hotspots';
import {drawEmoji} from '../drawings';
import {lettering, type TextStyle, wrap} from './lettering';

/** Letter paper, in hundredths of an inch. */
export const PAPER: Box = {x: 0, y: 0, w: 850, h: 1100};
const PIXELS_PER_UNIT = 2;

/** One page while it is being laid out. */
export class Artboard {
  readonly spots: (Box & {sku: string})[] = [];
  private readonly shapes: string[] = [];
  private readonly drawings: {
    name: string;
    x: number;
    y: number;
    size: number;
  }[] = [];

  constructor(ground: string) {
    this.panel(PAPER, ground);
  }

  panel({x, y, w, h}: Box, color: string, radius: number = 0): void {
    this.shapes.push(
      `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${color}"/>`,
    );
  }

  arch(box: Box, color: string): void {
    this.panel({...box, h: box.w}, color, box.w / 2);
    this.panel({...box, y: box.y + box.w / 2, h: box.h - box.w / 2}, color);
  }

  text(text: string, x: number, y: number, style: TextStyle): void {
    this.shapes.push(lettering(text, x, y, style));
  }

  /** Returns the last line's baseline. */
  paragraph(
    text: string,
    {x, y, w}: Omit<Box, 'h'>,
    style: TextStyle,
    leading: number = 1.45,
  ): number {
    const lines = wrap(text, w, style);
    lines.forEach((line, index) =>
      this.text(line, x, y + index * leading * style.size, style),
    );
    return y + (lines.length - 1) * leading * style.size;
  }

  /** A drawing that stands with its shadow on the point (`x`, `y`). */
  stand(name: string, x: number, y: number, size: number): void {
    this.shapes.push(
      `<ellipse cx="${x}" cy="${y}" rx="${size * 0.44}" ry="${size * 0.06}" fill="url(#shade)"/>`,
    );
    this.drawings.push({name, x: x - size / 2, y: y - size * 0.94, size});
  }

  hotspot(sku: string, {x, y, w, h}: Box): void {
    const margin = 9;
    this.spots.push({
      sku,
      ...cropToPage({
        x: (x - margin) / PAPER.w,
        y: (y - margin) / PAPER.h,
        w: (w + 2 * margin) / PAPER.w,
        h: (h + 2 * margin) / PAPER.h,
      }),
    });
  }

  async toJpeg(): Promise<Buffer> {
    const pixels = (units: number): number =>
      Math.round(units * PIXELS_PER_UNIT);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels(PAPER.w)}" height="${pixels(PAPER.h)}" viewBox="0 0 ${PAPER.w} ${PAPER.h}">
      <radialGradient id="shade"><stop stop-opacity="0.3"/><stop offset="1" stop-opacity="0"/></radialGradient>
      ${this.shapes.join('')}</svg>`;
    const layers = await Promise.all(
      this.drawings.map(async ({name, x, y, size}) => ({
        input: await drawEmoji(name, pixels(size)),
        left: pixels(x),
        top: pixels(y),
      })),
    );
    return sharp(Buffer.from(svg))
      .composite(layers)
      .jpeg({quality: 92, chromaSubsampling: '4:4:4'})
      .toBuffer();
  }
}
