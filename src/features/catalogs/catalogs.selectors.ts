import type {Catalog} from '../../../models/catalog';
import {createSearch, sortByText} from '../../../rules/search';
import {createBookSelector, selectAll} from '../records/records.selectors';

export const selectCatalogsByTitle = createBookSelector(
  [selectAll.catalogs],
  catalogs => sortByText(catalogs, catalog => catalog.title),
);

export const selectCatalogsToShow = createBookSelector(
  [selectCatalogsByTitle],
  catalogs => catalogs.filter(({active, pages}) => active && pages.length > 0),
);

export const searchCatalogs = createSearch<Catalog>(({title}) => [title]);
