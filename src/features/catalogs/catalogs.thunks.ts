import {type CatalogPage, catalogSchema} from '../../../models/catalog';
import {LIMITS} from '../../../models/limits';
import type {PagesEdit} from '../../../rules/catalog-edits';
import type {AppThunk} from '../../../store';
import {i18n} from '../../locales';
import {RuleError} from '../../services/failure';
import {selectRecord} from '../records/records.selectors';
import {saveRecord} from '../records/records.thunks';

export interface PagesChange {
  before: CatalogPage[];
  after: CatalogPage[];
}

/** Edits the latest version of a catalog's pages, within the limits that the server holds it to. */
export const editPages =
  (catalogId: string, edit: PagesEdit): AppThunk<Promise<PagesChange>> =>
  async (dispatch, getState) => {
    const catalog = selectRecord(getState(), 'catalogs', catalogId);
    if (!catalog) {
      throw new RuleError(i18n.t('catalogs.goneTitle'));
    }
    const pages = edit(catalog.pages);
    if (!catalogSchema.shape.pages.safeParse(pages).success) {
      throw new RuleError(i18n.t('catalogEditor.tooLarge', LIMITS));
    }
    await dispatch(saveRecord('catalogs', {...catalog, pages}));
    return {before: catalog.pages, after: pages};
  };
