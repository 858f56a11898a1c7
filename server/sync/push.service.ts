import {ENTITIES, type Entity, type RecordOf} from '../../models/entities';
import {LIMITS} from '../../models/limits';
import type {Change, Result} from '../../models/sync';
import type {User} from '../../models/user';
import {writesEntity} from '../../rules/access';
import {distinct} from '../../rules/collections';
import type {PriceList} from '../../rules/price-list';
import {checkUnused, loadRefs, preload} from '../records/integrity';
import {loadPriceList} from '../records/price-list';
import {shareTurns} from '../records/shared-turns';
import type {Workspace} from '../records/workspace';
import {forbidden, invalid, Refusal} from '../refusal';
import type {CoreServices} from '../services';
import {checkEpoch} from './epoch';
import {PushContext} from './push-context';
import {type MalformedChange, readChange} from './read-change';
import type {Outcome} from './writers/entity-writer';
import {WRITERS} from './writers';
import {checkSawReturn} from './writers/orders';

const putsOf = <E extends Entity>(
  changes: readonly Change[],
  entity: E,
): RecordOf<E>[] =>
  changes.flatMap(change =>
    change.entity === entity && change.op === 'put'
      ? [change.record as RecordOf<E>]
      : [],
  );

const PRICED_BY: readonly Entity[] = [
  'productLines',
  'products',
  'priceTiers',
  'promotions',
];

/**
 * Reads what all the changes will need in a few queries, in place of several
 * for each. Resolves to their price list, unless one of them changes it.
 */
async function loadFor(
  workspace: Workspace,
  changes: Change[],
): Promise<PriceList | undefined> {
  const targets = changes.map(({entity, record}) => ({entity, id: record.id}));
  await workspace.loadTombstones(targets.map(({id}) => id));
  await loadRefs(workspace, targets);
  for (const entity of ENTITIES) {
    await preload(workspace, entity, putsOf(changes, entity));
  }
  const prices = await loadPriceList(
    workspace,
    putsOf(changes, 'orders')
      .filter(order => order.status === 'pendingSync')
      .flatMap(order => order.lines.map(line => line.productId)),
  );
  return changes.some(({entity}) => PRICED_BY.includes(entity))
    ? undefined
    : prices;
}

async function apply<E extends Entity>(
  context: PushContext,
  change: Change<E>,
): Promise<Outcome | void> {
  const entity: E = change.entity;
  if (!writesEntity(context.user, entity)) {
    throw forbidden('Only a manager can change this.');
  }
  const writer = WRITERS[entity];
  if (change.op === 'put') {
    return writer.put(context, change.record as RecordOf<E>);
  }
  const stored = await context.workspace.get(entity, change.record.id);
  if (stored) {
    await writer.checkDelete?.(context, stored);
    await context.checkLatest(entity, change.record);
    await checkUnused(context.workspace, {entity, id: stored.id});
  }
  const {id, updatedAt: deletedAt} = change.record;
  return context.workspace.remove({entity, id, deletedAt});
}

async function decide(
  context: PushContext,
  change: Change | MalformedChange,
): Promise<Result> {
  const {id} = change;
  try {
    if ('fault' in change) {
      throw invalid(change.fault);
    }
    if (change.entity === 'orders') {
      await checkSawReturn(context, change);
    }
    const {number, keptBecause} = (await apply(context, change)) ?? {};
    return keptBecause
      ? {id, status: 'rejected', reason: keptBecause, kept: true}
      : {id, status: 'accepted', number};
  } catch (error) {
    if (error instanceof Refusal) {
      return {id, status: 'rejected', reason: error.reason};
    }
    throw error;
  }
}

export interface Push {
  user: User;
  changes: readonly unknown[];
  epoch?: string;
  /** The address at which the user reached the server. */
  origin?: string;
}

async function applyPushes(
  workspace: Workspace,
  pushes: Push[],
): Promise<Result[][]> {
  for (const epoch of distinct(pushes.map(push => push.epoch))) {
    await checkEpoch(workspace.transaction, epoch);
  }
  const read = pushes.map(push => ({
    ...push,
    changes: push.changes.map(change => readChange(change, workspace.now)),
  }));
  const earlier = await workspace.transaction.results(
    read.flatMap(({user, changes}) =>
      changes.map(({id}) => ({userId: user.id, changeId: id})),
    ),
  );
  const answered = new Map(
    earlier.map(({userId, result}) => [userId + result.id, result]),
  );
  const prices = await loadFor(
    workspace,
    read.flatMap(({user, changes}) =>
      changes.filter(
        (change): change is Change =>
          !('fault' in change) && !answered.has(user.id + change.id),
      ),
    ),
  );

  const replies: Result[][] = [];
  for (const {user, origin, changes} of read) {
    const context = new PushContext(workspace, user, origin, prices);
    const results: Result[] = [];
    for (const change of changes) {
      let result = answered.get(user.id + change.id);
      if (!result) {
        result = await decide(context, change);
        if (change.id !== '') {
          answered.set(user.id + change.id, result);
          workspace.keepResult(user.id, result);
        }
      }
      results.push(result);
    }
    replies.push(results);
  }
  return replies;
}

/** A push applies its changes in order, in one transaction with their results, so that a repeat is harmless. */
export const createPusher = (
  services: CoreServices,
): ((push: Push) => Promise<Result[]>) =>
  shareTurns(
    services,
    applyPushes,
    pushes =>
      pushes.flatMap(push => push.changes).length <= LIMITS.changesPerPush,
  );
