import {byEntity} from '../../models/entities';
import type {PullReply} from '../../models/sync';
import type {AppThunk} from '../../store';
import {bookChanged, bookStateOf} from '../features/records/book.slice';
import {noteServerTime} from '../features/session/clock';
import {pagePulled} from '../features/sync/sync.slice';
import {type Http, QUICK_TIMEOUT_MS} from '../services/http.service';
import type {Bookmark, StoredBook} from './book/stored-book';

// A small first page finds a dead network quickly; the full ones may take their time.
const FIRST_PAGE = 'pageSize=300&count=true';
const FULL_PAGE_TIMEOUT_MS = 60_000;

const fetchFirstPage = (http: Http, since = ''): Promise<PullReply> =>
  http.json({
    path: `/sync/pull?${FIRST_PAGE}&since=${since}`,
    timeoutMs: QUICK_TIMEOUT_MS,
  });

const fetchPageAfter = (http: Http, {next}: PullReply): Promise<PullReply> =>
  http.json({
    path: `/sync/pull?since=${next}`,
    timeoutMs: FULL_PAGE_TIMEOUT_MS,
  });

type Lineage = Pick<Bookmark, 'epoch' | 'role'>;

const isSameLineage = (a: Lineage, b: Lineage): boolean =>
  a.epoch === b.epoch && a.role === b.role;

const storePages =
  (book: StoredBook, first: PullReply): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    // A new edition takes the old one's place only when it is whole.
    const isInUse = book === runtime.book;
    for (let page: PullReply | undefined = first; page;) {
      if (!isSameLineage(page, first)) {
        throw new Error('The server’s data was replaced during the download');
      }
      const {
        next: cursor,
        epoch,
        role,
        hasMore,
        changes,
        remaining,
      }: PullReply = page;
      // The next page travels while this one is stored.
      const following: Promise<PullReply> | undefined = hasMore
        ? fetchPageAfter(runtime.http, page)
        : undefined;
      following?.catch(() => {});
      await book.add(page);
      const isComplete = !hasMore || book.mark?.isComplete === true;
      if (isInUse || isComplete) {
        await book.setMark({cursor, epoch, role, isComplete});
      }
      dispatch(
        pagePulled({received: byEntity(it => changes[it].length), remaining}),
      );
      page = await following;
    }
  };

/** Brings the book up to date, from scratch if its cursor no longer holds. */
export const pull =
  (): AppThunk<Promise<void>> => async (dispatch, _getState, runtime) => {
    const {http, device} = runtime;
    let {book} = runtime;
    let first = await fetchFirstPage(http, book.mark?.cursor);
    if (book.mark && !isSameLineage(first, book.mark)) {
      book = book.newEdition(device.newId());
      first = await fetchFirstPage(http);
    }
    dispatch(noteServerTime(first.serverTime));

    const isFromScratch = !book.mark?.isComplete;
    await dispatch(storePages(book, first));
    runtime.book = book;
    // Screens get a pull whole, so they never price from half of a price change.
    dispatch(bookChanged(bookStateOf(book)));
    if (isFromScratch) {
      await book.removeOtherEditions();
    }
  };
