import type {Order} from '../../../models/order';
import type {Change} from '../../../models/sync';
import {isManager} from '../../../rules/access';
import {isSameSubmission} from '../../../rules/drafts';
import {canMove, isServerOwned} from '../../../rules/order-status';
import {checkReferences} from '../../records/integrity';
import {conflict, forbidden, type Refusal} from '../../refusal';
import type {PushContext} from '../push-context';
import type {EntityWriter, Outcome} from './entity-writer';
import {writeDraft} from './order-drafts';

const serverOwned = ({type, status}: Order): Refusal =>
  conflict(
    'serverOwned',
    `This ${type} is already ${status}, and can no longer be changed or deleted.`,
  );

/** A manager accepts, rejects or reassigns. Nothing else of a submitted order changes. */
async function recordDecision(
  {workspace}: PushContext,
  stored: Order,
  {status, assignedRepId = stored.assignedRepId, rejectReason}: Order,
): Promise<void> {
  const isReassigned = assignedRepId !== stored.assignedRepId;
  const isMoved = canMove(stored.status, status, 'manager');
  // A reassignment stands even if it was made before its author saw the latest status.
  if (status !== stored.status && !isMoved && !isReassigned) {
    throw serverOwned(stored);
  }
  const order: Order = {
    ...stored,
    ...(isMoved && {status}),
    ...(isMoved && status === 'rejected' && {rejectReason}),
    assignedRepId,
    updatedAt: workspace.now,
  };
  await checkReferences(workspace, 'orders', {...order, lines: []});
  await workspace.put('orders', order);
}

async function changeSubmitted(
  context: PushContext,
  stored: Order,
  sent: Order,
): Promise<Outcome> {
  const isRepeat =
    sent.status === 'pendingSync' &&
    stored.number !== undefined &&
    isSameSubmission(stored, sent);
  if (!isRepeat) {
    if (!isManager(context.user)) {
      throw serverOwned(stored);
    }
    await recordDecision(context, stored, sent);
  }
  return {number: stored.number};
}

export const orderWriter: EntityWriter<'orders'> = {
  async put(context, sent) {
    await context.checkHolds('orders', sent.id);
    const stored = await context.workspace.get('orders', sent.id);
    if (stored && isServerOwned(stored.status)) {
      return changeSubmitted(context, stored, sent);
    }
    if (isServerOwned(sent.status)) {
      throw forbidden(
        'To submit an order, send it with the status pendingSync.',
      );
    }
    return writeDraft(context, sent, stored);
  },

  async checkDelete(context, stored) {
    await context.checkHolds('orders', stored.id);
    if (isServerOwned(stored.status)) {
      throw serverOwned(stored);
    }
  },
};

/** A Submit that came back for changes still beats an edit or a delete made without knowing of it. */
export async function checkSawReturn(
  {workspace}: PushContext,
  {record, seenReturn}: Change<'orders'>,
): Promise<void> {
  const returnedAt =
    (await workspace.get('orders', record.id))?.returnReason?.returnedAt ?? '';
  const isSubmit = 'status' in record && record.status === 'pendingSync';
  if (seenReturn !== undefined && seenReturn < returnedAt && !isSubmit) {
    throw conflict(
      'superseded',
      'It was submitted from another device, and came back for changes.',
    );
  }
}
