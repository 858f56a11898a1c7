import {copyFile} from 'node:fs/promises';
import sharp from 'sharp';
import type {Product} from '../../models/product';
import {incomingPath} from '../../server/media/media-folder';
import {storeImage, storeUpload} from '../../server/media/media.service';
import type {Services} from '../../server/services';
import {SAMPLE_VIDEO} from '../testing/media';
import {demoSku} from './demo-products';
import {svgOf} from './drawings';
import {DEMO_RANGE} from './range';
import {studioShots, type View} from './studio';

const HUES: Record<string, number> = {
  KT: 32,
  EH: 12,
  PS: 110,
  LA: 200,
  QR: 262,
};
const FILMED = 'teapot';

/** A flame over two waves. */
const LOGO = `
  <circle cx="50" cy="50" r="50" fill="#17324D"/>
  <circle cx="50" cy="50" r="45" fill="none" stroke="#F4E9D8" stroke-width="1.2"/>
  <path d="M51 15c2 12 15 17 15 30a16 16 0 0 1-32 0c0-6 3-10 6-13 0 4 2 6 4 7-2-9 1-18 7-24z" fill="#F08A3C"/>
  <path d="M51 38c1 6 7 8 7 15a8 8 0 0 1-16 0c0-6 6-8 9-15z" fill="#FFD58A"/>
  <path d="M25 68q6.25 6 12.5 0t12.5 0 12.5 0 12.5 0M37.5 78q6.25-6 12.5 0t12.5 0" fill="none" stroke="#F4E9D8" stroke-width="3.6" stroke-linecap="round"/>`;

type ProductMedia = Pick<Product, 'imageUrls' | 'videoUrl'>;

export interface DemoPictures {
  logoUrl: string;
  bySku: Map<string, ProductMedia>;
}

async function storeVideo(services: Services): Promise<string> {
  const copy = await incomingPath(services.settings);
  await copyFile(SAMPLE_VIDEO, copy);
  return (await storeUpload(services, copy, ['video'])).url;
}

/** Draws the demo company's logo and product shots into the media folder. */
export async function storeDemoPictures(
  services: Services,
): Promise<DemoPictures> {
  console.log('Drawing the demo company’s pictures, this once.');
  const store = async (image: Buffer): Promise<string> =>
    (await storeImage(services, image)).url;
  const products = DEMO_RANGE.flatMap(({code, items}) =>
    items.map(async ([, , , drawing], at): Promise<[string, ProductMedia]> => {
      const views: View[] = at % 4 ? ['front'] : ['front', 'plinth', 'group'];
      const shots = await studioShots(drawing, HUES[code] ?? 0, views);
      const imageUrls = await Promise.all(shots.map(store));
      const videoUrl =
        drawing === FILMED ? await storeVideo(services) : undefined;
      return [demoSku(code, at), {imageUrls, videoUrl}];
    }),
  );
  return {
    bySku: new Map(await Promise.all(products)),
    logoUrl: await store(
      await sharp(svgOf(512, 100, LOGO))
        .png()
        .toBuffer(),
    ),
  };
}
