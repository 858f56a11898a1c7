import {
  BOOK_PARTS,
  type BookPart,
  type DownloadPlan,
  NEXT_PAGE_HEADER,
} from '../../models/sync';
import type {AppThunk} from '../../store';
import {downloadAdvanced} from '../features/sync/sync.slice';
import {type Http, PAGE_TIMEOUT_MS} from '../services/http.service';
import type {Bookmark, StoredBook} from './book/stored-book';

interface PackedPage {
  text: string;
  next: string | undefined;
}

/** Asks for a page now, so that it travels while another is stored. */
function requestPage(
  http: Http,
  epoch: string,
  part: BookPart,
  since: string,
): Promise<PackedPage> {
  const page = http.request(
    {
      path: `/sync/book/${part}?epoch=${epoch}&since=${since}`,
      timeoutMs: PAGE_TIMEOUT_MS,
    },
    async response => ({
      next: response.headers.get(NEXT_PAGE_HEADER) ?? undefined,
      text: await response.text(),
    }),
  );
  // Its failure is met when its turn comes, if an earlier one has not ended the download.
  page.catch(() => {});
  return page;
}

async function begin(http: Http): Promise<Bookmark> {
  const {counts, ...start} = await http.json<DownloadPlan>({
    path: '/sync/book',
  });
  return {...start, download: {counts, left: {common: '', own: ''}}};
}

/**
 * Fills an empty book, or goes on filling one, with pages stored just as they
 * arrive. A pull from its mark then brings what changed on the way.
 */
export const download =
  (book: StoredBook): AppThunk<Promise<Bookmark>> =>
  async (dispatch, _getState, {http}) => {
    const mark = book.mark ?? (await begin(http));
    const counts = mark.download?.counts ?? {};
    const left = {...mark.download?.left};
    const coming: [BookPart, Promise<PackedPage>][] = [];
    const requestNext = (part: BookPart): void => {
      const since = left[part];
      if (since !== undefined) {
        coming.push([part, requestPage(http, mark.epoch, part, since)]);
      }
    };

    BOOK_PARTS.forEach(requestNext);
    for (let due = coming.shift(); due; due = coming.shift()) {
      const [part, page] = due;
      const {text, next} = await page;
      left[part] = next;
      requestNext(part);
      await book.addPacked(text);
      await book.setMark({...mark, download: {counts, left: {...left}}});
      dispatch(downloadAdvanced({done: book.counts(), total: counts}));
    }
    return book.mark ?? mark;
  };
