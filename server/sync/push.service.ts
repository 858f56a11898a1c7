import {ENTITIES, type Entity, type RecordOf} from '../../models/entities';
import type {Change, Result} from '../../models/sync';
import type {User} from '../../models/user';
import {writesEntity} from '../../rules/access';
import {checkUnused, loadRefs, preload} from '../records/integrity';
import {loadPriceList} from '../records/price-list';
import {writeRecords} from '../records/workspace';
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

/** Reads what the whole push will need in a few queries, in place of several for each change. */
async function loadFor(context: PushContext, changes: Change[]): Promise<void> {
  const {workspace} = context;
  const targets = changes.map(({entity, record}) => ({entity, id: record.id}));
  await context.loadTombstones(targets.map(({id}) => id));
  await loadRefs(workspace, targets);
  for (const entity of ENTITIES) {
    await preload(workspace, entity, putsOf(changes, entity));
  }
  const submitted = putsOf(changes, 'orders').filter(
    order => order.status === 'pendingSync',
  );
  await loadPriceList(
    workspace,
    submitted.flatMap(order => order.lines.map(line => line.productId)),
  );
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
  return context.remove(entity, change.record);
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

/** Applies changes in order, in one transaction with their results, so that a repeat is harmless. */
export function push(
  services: CoreServices,
  user: User,
  sent: readonly unknown[],
  knownEpoch?: string,
  origin?: string,
): Promise<Result[]> {
  return writeRecords(services, async workspace => {
    await checkEpoch(workspace.transaction, knownEpoch);
    const changes = sent.map(change => readChange(change, workspace.now));
    const earlier = await workspace.transaction.results(
      user.id,
      changes.map(({id}) => id),
    );
    const answered = new Map(earlier.map(result => [result.id, result]));
    const context = new PushContext(workspace, user, origin);
    await loadFor(
      context,
      changes.filter(
        (change): change is Change =>
          !('fault' in change) && !answered.has(change.id),
      ),
    );

    const results: Result[] = [];
    for (const change of changes) {
      let result = answered.get(change.id);
      if (!result) {
        result = await decide(context, change);
        if (change.id !== '') {
          answered.set(change.id, result);
          workspace.keepResult(user.id, result);
        }
      }
      results.push(result);
    }
    return results;
  });
}
