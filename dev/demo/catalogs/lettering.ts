import {readFileSync} from 'node:fs';
import {create, type Font} from 'fontkit';

const open = (weight: string): Font =>
  create(
    readFileSync(
      new URL(`../../../src/assets/fonts/Inter-${weight}.ttf`, import.meta.url),
    ),
  ) as Font;

const FONTS = {
  medium: open('Medium'),
  bold: open('Bold'),
  black: open('Black'),
};

export interface TextStyle {
  size: number;
  color: string;
  weight?: keyof typeof FONTS;
  /** Added between letters, as a share of the size. */
  tracking?: number;
  /** Which point of the line stands at `x`: 0 its start, 1 its end. */
  anchor?: number;
}

function layOut(
  text: string,
  {size, weight = 'medium', tracking = 0}: TextStyle,
): {outlines: string; width: number} {
  const font = FONTS[weight];
  const scale = size / font.unitsPerEm;
  const {glyphs, positions} = font.layout(text);
  let [outlines, width] = ['', 0];
  glyphs.forEach((glyph, index) => {
    outlines += glyph.path.transform(scale, 0, 0, -scale, width, 0).toSVG();
    width += (positions?.[index]?.xAdvance ?? 0) * scale + tracking * size;
  });
  return {outlines, width};
}

/** A line of text as outlines, so that drawing it needs no font on the system. */
export function lettering(
  text: string,
  x: number,
  y: number,
  style: TextStyle,
): string {
  const {outlines, width} = layOut(text, style);
  const left = x - width * (style.anchor ?? 0);
  return `<path transform="translate(${left} ${y})" fill="${style.color}" d="${outlines}"/>`;
}

export function wrap(text: string, width: number, style: TextStyle): string[] {
  return text.split(' ').reduce<string[]>((lines, word) => {
    const longer = `${lines.at(-1)} ${word}`;
    return lines.length > 0 && layOut(longer, style).width <= width
      ? [...lines.slice(0, -1), longer]
      : [...lines, word];
  }, []);
}
