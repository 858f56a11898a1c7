import type {PushReply} from '../../models/sync';
import type {AppThunk} from '../../store';
import {noteServerTime} from '../features/session/clock';
import {pushAnswered} from '../features/sync/sync.slice';
import {postBatch, takeBatch} from './batches';
import {type OutboxEntry, toChange} from './outbox/entry';
import {arrangeQueue} from './outbox/queue-order';
import {settle} from './outbox/settle';

const sendBatch =
  (entries: OutboxEntry[], changes: string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, {http, outbox, book, device}) => {
    const {results, serverTime} = await postBatch<PushReply>(
      http,
      '/sync/push',
      `{"epoch":"${book.mark?.epoch ?? ''}","changes":[${changes.join()}]}`,
    );
    dispatch(noteServerTime(serverTime));

    const resultOf = new Map(results.map(result => [result.id, result]));
    const answer = (entry: OutboxEntry): OutboxEntry => {
      const result = resultOf.get(entry.changeId);
      return result ? settle(entry, result, serverTime) : entry;
    };
    // An entry refused only because what it refers to was refused waits with it.
    const blameless = (entry: OutboxEntry): OutboxEntry =>
      answer(entry).reason?.code === 'missingReference' ? entry : answer(entry);
    const {held} = arrangeQueue(
      outbox.entries().map(blameless),
      getState().book.tables,
    );

    const answered = await outbox.replace(entries, entry =>
      held.includes(entry)
        ? {...entry, changeId: device.newId()}
        : answer(entry),
    );
    dispatch(pushAnswered({sent: entries, answered}));
  };

/** Sends what was queued when it began. Later edits go with the next sync. */
export const push =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {outbox}) => {
    await outbox.whenWritten();
    const unsent = new Set(outbox.entries().map(entry => entry.place));
    for (;;) {
      const {ready} = arrangeQueue(outbox.entries(), getState().book.tables);
      if (!ready.some(entry => unsent.has(entry.place))) {
        return;
      }
      const changes = takeBatch(ready, toChange);
      const entries = ready.slice(0, changes.length);
      entries.forEach(entry => unsent.delete(entry.place));
      await dispatch(sendBatch(entries, changes));
    }
  };
