import type {PdfFile, PdfLayout} from '../../../documents/order-pdf';
import {localFormats, readDocumentFonts} from '../../../documents/stationery';
import type {Order} from '../../../models/order';
import {reprice} from '../../../rules/drafts';
import {withFreshCopies, withMissingCopies} from '../../../rules/order-copy';
import {pricingDay} from '../../../rules/order-date';
import type {AppThunk} from '../../../store';
import type {Printing} from '../../device/printing';
import {i18n} from '../../locales';
import {readLogo} from '../media/media.thunks';
import {selectCopySources} from '../orders/orders.selectors';
import {selectCompany} from '../records/records.selectors';
import {companyToday} from '../session/clock';

/** A draft as it would be submitted today; anything later as it was. */
export const asPrinted =
  (order: Order): AppThunk<Order> =>
  (dispatch, getState) => {
    const sources = selectCopySources(getState(), order);
    if (order.status !== 'draft') {
      return withMissingCopies(order, sources);
    }
    const today = dispatch(companyToday());
    return {
      ...withFreshCopies(reprice(sources.prices, today, order), sources),
      orderDate: pricingDay(order, today),
    };
  };

/** Needs no network. The PDF library is loaded only now, so that it never slows a start. */
export const makePdfs =
  (
    order: Order,
    layout: PdfLayout,
    printing: Printing,
  ): AppThunk<Promise<PdfFile[]>> =>
  async (dispatch, getState) => {
    const company = selectCompany(getState());
    const [{makeOrderPdfs}, fonts, logo] = await Promise.all([
      import('../../../documents/order-pdf'),
      readDocumentFonts(printing.readFont),
      dispatch(readLogo()),
    ]);
    return makeOrderPdfs(
      dispatch(asPrinted(order)),
      {
        company,
        fonts,
        logo,
        say: (word, replace) => i18n.t(`documents.words.${word}`, {replace}),
        formats: localFormats(company.currency),
      },
      layout,
    );
  };
