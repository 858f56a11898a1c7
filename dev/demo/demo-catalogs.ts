import {randomUUID} from 'node:crypto';
import type {Catalog, CatalogPage} from '../../models/catalog';
import type {Product} from '../../models/product';
import {storeImage} from '../../server/media/media.service';
import type {Services} from '../../server/services';
import type {Artboard} from './catalogs/artboard';
import {chapterPages} from './catalogs/chapter-pages';
import {GIFT_CHAPTERS, HOME_CHAPTERS} from './catalogs/chapters';
import {backCover, giftCover, homeCover} from './catalogs/covers';

const CATALOGS = [
  {title: 'The Home Collection', cover: homeCover, chapters: HOME_CHAPTERS},
  {title: 'Gifts & Play', cover: giftCover, chapters: GIFT_CHAPTERS},
];

async function print(
  services: Services,
  page: Artboard,
  products: readonly Product[],
): Promise<CatalogPage> {
  const {url, width, height} = await storeImage(services, await page.toJpeg());
  const hotspots = page.spots.flatMap(({sku, ...box}) =>
    products
      .filter(product => product.sku === sku)
      .map(({id}) => ({...box, productId: id})),
  );
  return {imageUrl: url, width, height, hotspots};
}

/** Draws the catalogs' pages into the media folder. */
export const printDemoCatalogs = (
  services: Services,
  products: readonly Product[],
): Promise<Catalog[]> =>
  Promise.all(
    CATALOGS.map(async ({title, cover, chapters}) => {
      const artboards = [
        cover(),
        ...chapterPages(chapters),
        backCover(chapters),
      ];
      return {
        id: randomUUID(),
        updatedAt: services.clock().toISOString(),
        title,
        active: true,
        pages: await Promise.all(
          artboards.map(page => print(services, page, products)),
        ),
      };
    }),
  );
