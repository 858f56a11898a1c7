import {randomUUID} from 'node:crypto';
import type {CatalogPage} from '../../models/catalog';
import type {Product} from '../../models/product';
import {storeImage} from '../../server/media/media.service';
import {putChecked} from '../../server/records/integrity';
import type {Workspace} from '../../server/records/workspace';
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

export async function addDemoCatalogs(
  services: Services,
  workspace: Workspace,
  products: readonly Product[],
): Promise<void> {
  for (const {title, cover, chapters} of CATALOGS) {
    const artboards = [cover(), ...chapterPages(chapters), backCover(chapters)];
    await putChecked(workspace, 'catalogs', {
      id: randomUUID(),
      updatedAt: workspace.now,
      title,
      active: true,
      pages: await Promise.all(
        artboards.map(page => print(services, page, products)),
      ),
    });
  }
}
