import type {PullReply} from '../../models/sync';
import type {AppThunk} from '../../store';
import {bookChanged, bookStateOf} from '../features/records/book.slice';
import {noteServerTime} from '../features/session/clock';
import {emailSupportNoted} from '../features/sharing/sharing.slice';
import {PAGE_TIMEOUT_MS, QUICK_TIMEOUT_MS} from '../services/http.service';
import type {Bookmark, StoredBook} from './book/stored-book';
import {download} from './download';

// A small first page finds a dead network quickly. The others are as large as can be stored without a stutter.
const FIRST_PAGE = {size: 300, timeoutMs: QUICK_TIMEOUT_MS};
const LATER_PAGE = {size: 2000, timeoutMs: PAGE_TIMEOUT_MS};

/** Resolves to false if the user's role is no longer the one that the book was downloaded for. */
const catchUp =
  (book: StoredBook, from: Bookmark): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {http}) => {
    let mark = from;
    for (let page = FIRST_PAGE; ; page = LATER_PAGE) {
      const reply = await http.json<PullReply>({
        path: `/sync/pull?since=${mark.cursor}&epoch=${mark.epoch}&pageSize=${page.size}`,
        timeoutMs: page.timeoutMs,
      });
      if (reply.role !== mark.role) {
        return false;
      }
      dispatch(noteServerTime(reply.serverTime));
      dispatch(emailSupportNoted(reply.canEmail));
      await book.add(reply);
      mark = {
        ...mark,
        cursor: reply.next,
        download: reply.hasMore ? mark.download : undefined,
      };
      await book.setMark(mark);
      if (!reply.hasMore) {
        return true;
      }
    }
  };

const pullInto =
  (book: StoredBook): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    const mark = await dispatch(download(book));
    if (!(await dispatch(catchUp(book, mark)))) {
      return dispatch(pullAfresh());
    }
    runtime.book = book;
    const state = bookStateOf(book);
    await runtime.prepareBook?.(state);
    // Screens get a pull whole, so they never price from half of a price change.
    dispatch(bookChanged(state));
    await book.removeOtherEditions();
  };

export const pull =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, {book}) =>
    dispatch(pullInto(book));

/** For when the book's cursor no longer holds. */
export const pullAfresh =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, {book, device}) =>
    dispatch(pullInto(book.newEdition(device.newId())));
