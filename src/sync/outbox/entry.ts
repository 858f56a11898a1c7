import {type Entity, recordKey} from '../../../models/entities';
import type {Reason} from '../../../models/reason';
import type {Change, Edit} from '../../../models/sync';

export type EntryState =
  /** Waiting to be pushed. */
  | 'queued'
  /** The server has it. It leaves once a pull has brought the server's version. */
  | 'settled'
  /** Set aside until its author fixes or discards it. */
  | 'refused'
  /** Another version won. Kept only to tell its author. */
  | 'lost';

/** One record's unconfirmed edit. */
export type OutboxEntry<E extends Entity = Entity> = Edit<E> & {
  changeId: string;
  /** Its place in the queue, from its first edit. */
  place: number;
  state: EntryState;
  reason?: Reason;
  /** Whether its author chose the record's rep. */
  assigns: boolean;
  seenReturn?: Change['seenReturn'];
};

/** A lost edit has a key of its own, so that editing the winner does not replace it. */
export const entryKey = ({
  state,
  changeId,
  entity,
  record,
}: OutboxEntry): string =>
  state === 'lost' ? `lost/${changeId}` : recordKey({entity, id: record.id});

/** A rep that the author did not choose is left out, so that a stale copy undoes no reassignment. */
export function toChange({
  changeId,
  entity,
  op,
  record,
  assigns,
  seenReturn,
}: OutboxEntry): Change {
  const sent = assigns ? record : {...record, assignedRepId: undefined};
  return {id: changeId, entity, op, record: sent, seenReturn} as Change;
}
