import type {Entity, RecordOf} from '../../../models/entities';
import type {Reason} from '../../../models/reason';
import {putChecked} from '../../records/integrity';
import type {PushContext} from '../push-context';

export interface Outcome {
  number?: string;
  /** The order was stored, but as a draft. */
  keptBecause?: Reason;
}

/** A writer refuses by throwing a `Refusal`, and only before it has changed anything. */
export interface EntityWriter<E extends Entity> {
  put(context: PushContext, record: RecordOf<E>): Promise<Outcome | void>;
  checkDelete?(context: PushContext, stored: RecordOf<E>): Promise<void>;
}

/** For an entity with no rule beyond last-write-wins and its integrity. */
export const plainWriter = <E extends Entity>(entity: E): EntityWriter<E> => ({
  async put(context, record) {
    await context.checkLatest(entity, record);
    await putChecked(context.workspace, entity, record);
  },
});
