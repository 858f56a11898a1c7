import type {Catalog} from '../../../models/catalog';
import type {Product} from '../../../models/product';
import {
  createBookSelector,
  selectAll,
  selectCompany,
} from '../../features/records/records.selectors';
import {unhurriedly} from '../../utils/long-work';
import {type Ending, fileNameOf} from './file-names';

export interface Illustrated {
  logoUrl: string | undefined;
  products: readonly Product[];
  catalogs: readonly Catalog[];
}

export const selectIllustrated = createBookSelector(
  [
    state => selectCompany(state).logoUrl,
    selectAll.products,
    selectAll.catalogs,
  ],
  (logoUrl, products, catalogs): Illustrated => ({logoUrl, products, catalogs}),
);

/** The files that a device should have, in the order in which a rep misses them. */
export async function listWantedFiles({
  logoUrl,
  products,
  catalogs,
}: Illustrated): Promise<Set<string>> {
  const sold = products.filter(product => product.active);
  const pages = catalogs
    .filter(catalog => catalog.active)
    .flatMap(catalog => catalog.pages.map(page => page.imageUrl));
  const firstViews = sold.map(product => product.imageUrls[0]);
  const otherViews = sold.flatMap(product => product.imageUrls.slice(1));
  const stages: [Ending, (string | undefined)[][]][] = [
    ['thumb', [[logoUrl], firstViews, pages, otherViews]],
    ['display', [pages, firstViews, otherViews]],
    ['mp4', [sold.map(product => product.videoUrl)]],
  ];

  const names = new Set<string>();
  for (const [ending, lists] of stages) {
    await unhurriedly(lists.flat().filter(Boolean), url => {
      const name = fileNameOf(url, ending);
      if (name) {
        names.add(name);
      }
    });
  }
  return names;
}
