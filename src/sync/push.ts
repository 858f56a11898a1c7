import {LIMITS} from '../../models/limits';
import type {PushReply} from '../../models/sync';
import type {AppThunk} from '../../store';
import {noteServerTime} from '../features/session/clock';
import {pushAnswered} from '../features/sync/sync.slice';
import {QUICK_TIMEOUT_MS} from '../services/http.service';
import {type OutboxEntry, toChange} from './outbox/entry';
import {arrangeQueue} from './outbox/queue-order';
import {settle} from './outbox/settle';

// Under the 1 MB that many proxies allow a request by default.
const BATCH_LETTERS = 900_000;
const SLOWEST_LETTERS_PER_MS = 15;

interface Batch {
  entries: OutboxEntry[];
  json: string;
}

function takeBatch(ready: readonly OutboxEntry[]): Batch {
  const texts: string[] = [];
  let letters = 0;
  for (const entry of ready.slice(0, LIMITS.changesPerPush)) {
    const text = JSON.stringify(toChange(entry));
    letters += text.length;
    if (letters > BATCH_LETTERS && texts.length > 0) {
      break;
    }
    texts.push(text);
  }
  return {
    entries: ready.slice(0, texts.length),
    json: `{"changes":[${texts.join()}]}`,
  };
}

const sendBatch =
  ({entries, json}: Batch): AppThunk<Promise<void>> =>
  async (dispatch, getState, {http, outbox, device}) => {
    const {results, serverTime} = await http.json<PushReply>({
      method: 'POST',
      path: '/sync/push',
      body: json,
      timeoutMs: QUICK_TIMEOUT_MS + json.length / SLOWEST_LETTERS_PER_MS,
    });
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
      const batch = takeBatch(ready);
      batch.entries.forEach(entry => unsent.delete(entry.place));
      await dispatch(sendBatch(batch));
    }
  };
