import type {SheetKind} from './spreadsheets';

export type SectionName =
  | 'desk'
  | 'customers'
  | 'lines'
  | 'products'
  | 'prices'
  | 'inventory'
  | 'promotions'
  | 'catalogs'
  | 'people'
  | 'terms'
  | 'company';

/** As a `chosenId`, it opens a section's form for a new record. */
export const NEW_RECORD = 'new';

export type AdminRoutes = {
  /** `chosenId` is the record that is open in the section. */
  Console: {section?: SectionName; chosenId?: string} | undefined;
  Import: {kind: SheetKind};
  Export: {kind: SheetKind};
  Photos: undefined;
  CatalogEditor: {catalogId: string};
};
