import {randomUUID} from 'node:crypto';
import type {Contact, Customer} from '../../models/customer';
import {ENTITY_SCHEMAS, type RecordOf} from '../../models/entities';
import type {Order, OrderStatus} from '../../models/order';
import type {Holding, RecoveredEntity} from '../../models/recovery';
import type {User} from '../../models/user';
import {isManager} from '../../rules/access';
import {codeKey} from '../../rules/codes';
import {holdingOf, isAheadOf} from '../../rules/recovery';
import {preload} from '../records/integrity';
import {nextOrderNumber} from '../records/serials';
import type {Workspace} from '../records/workspace';
import {saveLeniently} from '../sync/writers/customers';
import {convertQuote, withoutDeadLinks} from '../sync/writers/order-drafts';
import {isRebuilt, withRebuiltReferences} from './rebuilt-references';

/** Of what a device holds, the ids that the backup lacks or has an earlier version of. */
export async function findWanted(
  workspace: Workspace,
  entity: RecoveredEntity,
  held: readonly Holding[],
): Promise<string[]> {
  const ids = held.map(({id}) => id);
  const known = new Map<string, Omit<Holding, 'id'>>();
  for (const {id, deletedAt} of await workspace.transaction.tombstones(ids)) {
    known.set(id, {updatedAt: deletedAt, isSubmitted: false});
  }
  for (const record of await workspace.getMany(entity, ids)) {
    known.set(record.id, holdingOf(record));
  }
  return held.flatMap(holding => {
    const stored = known.get(holding.id);
    return !stored || isAheadOf(holding, stored) ? holding.id : [];
  });
}

const mayOverwrite = (sender: User, stored: Customer): boolean =>
  isManager(sender) || stored.assignedRepId === sender.id || isRebuilt(stored);

/** What a rep sends back is theirs. What a manager does keeps its rep, if the backup has them. */
const holderOf = async (
  workspace: Workspace,
  sender: User,
  record: Customer | Order,
): Promise<string | undefined> =>
  isManager(sender)
    ? (await workspace.get('users', record.assignedRepId))?.id
    : sender.id;

async function recoverCustomer(
  workspace: Workspace,
  sender: User,
  customer: Customer,
): Promise<void> {
  const stored = await workspace.get('customers', customer.id);
  if (!stored || mayOverwrite(sender, stored)) {
    const assignedRepId =
      (await holderOf(workspace, sender, customer)) ?? stored?.assignedRepId;
    await saveLeniently(workspace, {...customer, assignedRepId});
  }
}

async function recoverContact(
  workspace: Workspace,
  sender: User,
  contact: Contact,
): Promise<void> {
  const {customerId} = (await workspace.get('contacts', contact.id)) ?? contact;
  const customer = await workspace.get('customers', customerId);
  if (customer && mayOverwrite(sender, customer)) {
    await workspace.put('contacts', {...contact, customerId});
  }
}

/** Whether an order was already accepted and shipped is for the order desk to say. */
const STATUS_ON_RETURN: Partial<Record<OrderStatus, OrderStatus>> = {
  accepted: 'submitted',
  pendingSync: 'draft',
};

/** A draft may have moved to the sender since the backup. There is only their word for that, so its rep keeps a copy. */
async function keepOthersDraft(
  workspace: Workspace,
  sender: User,
  id: string,
): Promise<void> {
  const draft = await workspace.get('orders', id);
  if (draft && !isManager(sender) && draft.assignedRepId !== sender.id) {
    await workspace.put('orders', {
      ...draft,
      id: randomUUID(),
      sourceQuoteId: undefined,
    });
  }
}

/** It keeps its number and its prices. */
async function recoverOrder(
  workspace: Workspace,
  sender: User,
  sent: Order,
): Promise<void> {
  await keepOthersDraft(workspace, sender, sent.id);
  const {isSubmitted} = holdingOf(sent);
  const sentNumber = isSubmitted ? sent.number : undefined;
  const [numberHolder] = await workspace.find('orders', 'numberKey', [
    sentNumber && codeKey(sentNumber),
  ]);
  const order = await withoutDeadLinks(workspace, {
    ...(await withRebuiltReferences(workspace, sent)),
    status: STATUS_ON_RETURN[sent.status] ?? sent.status,
    number: numberHolder
      ? await nextOrderNumber(workspace, sent.type)
      : sentNumber,
    repId: (await workspace.get('users', sent.repId))?.id ?? sender.id,
    assignedRepId: await holderOf(workspace, sender, sent),
    sourceQuoteId: (await workspace.get('orders', sent.sourceQuoteId))?.id,
    imported: undefined,
    recovered: isSubmitted || undefined,
  });
  await workspace.put('orders', order);
  await convertQuote(workspace, order);
}

const RECOVER: {
  [E in RecoveredEntity]: (
    workspace: Workspace,
    sender: User,
    record: RecordOf<E>,
  ) => Promise<void>;
} = {
  customers: recoverCustomer,
  contacts: recoverContact,
  orders: recoverOrder,
};

/** Stores those of the records that are still wanted, so that many devices can send the same one. */
export async function recover<E extends RecoveredEntity>(
  workspace: Workspace,
  sender: User,
  entity: E,
  sent: readonly unknown[],
): Promise<void> {
  const records = sent.flatMap(
    record => ENTITY_SCHEMAS[entity].safeParse(record).data ?? [],
  ) as RecordOf<E>[];
  const wanted = new Set(
    await findWanted(workspace, entity, records.map(holdingOf)),
  );
  await preload(workspace, entity, records);
  for (const record of records) {
    if (wanted.delete(record.id)) {
      const {now} = workspace;
      const updatedAt = record.updatedAt > now ? now : record.updatedAt;
      await RECOVER[entity](workspace, sender, {...record, updatedAt});
    }
  }
}
