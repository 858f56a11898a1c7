import type {Entity, RecordOf, RecordRef} from '../../models/entities';
import {referencesOf, referrersOf} from '../../models/references';
import {groupBy} from '../../rules/collections';
import {type UniqueKey, uniqueKeysOf} from '../../rules/uniqueness';
import {conflict} from '../refusal';
import type {Workspace} from './workspace';

const NOUNS: Record<Entity, string> = {
  company: 'company',
  users: 'user',
  paymentTerms: 'payment term',
  productLines: 'product line',
  products: 'product',
  customers: 'customer',
  contacts: 'contact',
  priceTiers: 'price tier',
  promotions: 'promotion',
  catalogs: 'catalog',
  orders: 'order',
  shares: 'shared link',
};

const UNIQUE_NOUNS: Record<UniqueKey, string> = {
  emailKey: 'email address',
  skuKey: 'SKU',
  barcodeKey: 'barcode',
  accountKey: 'account number',
  tierKey: 'product, customer and quantity',
  numberKey: 'number',
};

export async function loadRefs(
  workspace: Workspace,
  refs: readonly RecordRef[],
): Promise<void> {
  for (const [entity, group] of groupBy(refs, ref => ref.entity)) {
    await workspace.getMany(
      entity as Entity,
      group.map(ref => ref.id),
    );
  }
}

/** Loads, in a few queries, what storing and checking these records will read. */
export async function preload<E extends Entity>(
  workspace: Workspace,
  entity: E,
  records: readonly RecordOf<E>[],
): Promise<void> {
  await loadRefs(
    workspace,
    records.flatMap(record => [
      {entity, id: record.id},
      ...referencesOf(entity, record),
    ]),
  );
  for (const [key, read] of uniqueKeysOf(entity)) {
    await workspace.find(entity, key, records.map(read));
  }
}

export async function checkReferences<E extends Entity>(
  workspace: Workspace,
  entity: E,
  record: RecordOf<E>,
): Promise<void> {
  for (const target of referencesOf(entity, record)) {
    if (!(await workspace.get(target.entity, target.id))) {
      throw conflict(
        'missingReference',
        `This ${NOUNS[entity]} names a ${NOUNS[target.entity]} that does not exist.`,
      );
    }
  }
}

export async function checkUnique<E extends Entity>(
  workspace: Workspace,
  entity: E,
  record: RecordOf<E>,
): Promise<void> {
  for (const [key, read] of uniqueKeysOf(entity)) {
    const holders = await workspace.find(entity, key, [read(record)]);
    const holder = holders.find(other => other.id !== record.id);
    if (holder) {
      const who = 'name' in holder ? holder.name : `Another ${NOUNS[entity]}`;
      throw conflict(
        'duplicate',
        `${who} already has this ${UNIQUE_NOUNS[key]}.`,
      );
    }
  }
}

export async function checkUnused(
  workspace: Workspace,
  {entity, id}: RecordRef,
): Promise<void> {
  const uses = new Map<Entity, number>();
  for (const referrer of referrersOf(entity)) {
    const count = await workspace.count(referrer.entity, referrer.key, id);
    if (count > (uses.get(referrer.entity) ?? 0)) {
      uses.set(referrer.entity, count);
    }
  }
  if (uses.size > 0) {
    const users = [...uses].map(
      ([user, count]) => `${count} ${NOUNS[user]}${count === 1 ? '' : 's'}`,
    );
    throw conflict(
      'inUse',
      `This ${NOUNS[entity]} is used by ${users.join(' and ')}. Make it inactive instead.`,
    );
  }
}

/** Stores a record once what it names exists and what must be unique is. */
export async function putChecked<E extends Entity>(
  workspace: Workspace,
  entity: E,
  record: RecordOf<E>,
): Promise<void> {
  await checkReferences(workspace, entity, record);
  await checkUnique(workspace, entity, record);
  await workspace.put(entity, record);
}
