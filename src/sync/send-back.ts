import type {RecordOf} from '../../models/entities';
import {LIMITS} from '../../models/limits';
import {
  RECOVERED_ENTITIES,
  type RecoveredEntity,
  type WantedReply,
} from '../../models/recovery';
import {chunk} from '../../rules/collections';
import {holdingOf} from '../../rules/recovery';
import type {AppThunk} from '../../store';
import {postBatch, takeBatch} from './batches';

type Held = RecordOf<RecoveredEntity>;

const isFromQuote = (record: Held): number =>
  Number('sourceQuoteId' in record && !!record.sourceQuoteId);

/** What the server had confirmed. Queued work is not part of it, and goes the ordinary way afterwards. */
const confirmed =
  (entity: RecoveredEntity): AppThunk<Held[]> =>
  (_dispatch, getState, {outbox}) => {
    const records = new Map<string, Held>(getState().book.tables[entity]);
    for (const entry of outbox.entries()) {
      if (
        entry.entity === entity &&
        entry.op === 'put' &&
        entry.state === 'settled'
      ) {
        records.set(entry.record.id, entry.record);
      }
    }
    return [...records.values()]
      .filter(record => !('imported' in record && record.imported))
      .sort((a, b) => isFromQuote(a) - isFromQuote(b));
  };

/** Gives a server that was restored from a backup what this device has and the backup lacks. */
export const sendBack =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {http}) => {
    for (const entity of RECOVERED_ENTITIES) {
      for (const records of chunk(
        dispatch(confirmed(entity)),
        LIMITS.changesPerPush,
      )) {
        const held = JSON.stringify({entity, held: records.map(holdingOf)});
        const {wanted} = await postBatch<WantedReply>(
          http,
          '/sync/wanted',
          held,
        );
        const unsent = records.filter(({id}) => wanted.includes(id));
        while (unsent.length > 0) {
          const texts = takeBatch(unsent, record => record);
          await postBatch(
            http,
            '/sync/recover',
            `{"entity":"${entity}","records":[${texts.join()}]}`,
          );
          unsent.splice(0, texts.length);
        }
      }
    }
  };
