import {readFile} from 'node:fs/promises';
import type {IconifyJSON} from '@iconify-json/fluent-emoji';
import sharp from 'sharp';

// It is 100 MB, so it is read only at the one start that draws the demo.
let emojiSet: Promise<IconifyJSON> | undefined;

export const svgOf = (side: number, box: number, body: string): Buffer =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 ${box} ${box}">${body}</svg>`,
  );

/** One of Microsoft's Fluent Emoji (MIT), as a transparent square PNG. */
export async function drawEmoji(name: string, side: number): Promise<Buffer> {
  emojiSet ??= readFile(
    require.resolve('@iconify-json/fluent-emoji/icons.json'),
    'utf8',
  ).then(JSON.parse);
  const emoji = (await emojiSet).icons[name];
  if (!emoji) {
    throw new Error(`There is no Fluent Emoji named ${name}`);
  }
  return sharp(svgOf(side, 32, emoji.body))
    .png({compressionLevel: 1})
    .toBuffer();
}
