import type {Order} from '../../models/order';
import {isManager} from '../../rules/access';
import {DAY_MS} from '../../rules/calendar';
import {writeRecords} from '../../server/records/workspace';
import {failureOf} from '../../src/services/failure';
import {checkPromises} from './promises';
import type {SimulatedTablet} from './simulated-tablet';
import type {Stage} from './stage';
import {NothingToDo, Work} from './work';
import {createWorld, type World} from './world';

const STEPS = 80;

function misfortune({random, stage}: World, tablet: SimulatedTablet): unknown {
  const {user, network} = tablet;
  return random.pick<() => unknown>([
    () => (tablet.diskFault = {after: random.between(0, 8), effect: 'fails'}),
    () => (tablet.diskFault = {after: random.between(0, 8), effect: 'appDies'}),
    () => tablet.kill(),
    () => network.deliverStrays(),
    () => (tablet.clockErrorMs = random.between(-3 * DAY_MS, 3 * DAY_MS)),
    () =>
      writeRecords(stage.services, async workspace =>
        workspace.endSessionsOf(user.id),
      ),
    // Long enough, once in a while, for sessions to expire and order dates to go stale.
    () => (stage.nowMs += (random.chance(0.1) ? 91 : 1) * DAY_MS),
  ])();
}

async function step(world: World): Promise<void> {
  const {random, stage} = world;
  const tablet = random.pick(world.tablets);
  stage.nowMs += random.between(0, 60_000);
  const roll = random.next();
  if (roll < 0.15) {
    await misfortune(world, tablet);
    return;
  }
  await tablet.open();
  if (roll < 0.55) {
    await tablet.sync();
  } else if (tablet.store?.getState().book.isComplete) {
    const work = new Work(world, tablet.store);
    await random.pick(
      isManager(tablet.user) && random.chance(0.75)
        ? work.managing
        : work.selling,
    )();
  }
}

function ignoreWhatTheAppWouldSay(error: unknown): void {
  if (
    !(error instanceof NothingToDo) &&
    !['storage', 'rule'].includes(failureOf(error).code)
  ) {
    throw error;
  }
}

async function onEach(
  {tablets}: World,
  act: (tablet: SimulatedTablet) => Promise<void>,
): Promise<void> {
  for (const tablet of tablets) {
    await act(tablet);
  }
}

const syncAll = (world: World): Promise<void> =>
  onEach(world, tablet => tablet.open().then(() => tablet.sync()));

/** Plays one seed: work under faults, then calm. Throws if a promise was broken. */
export async function simulate(stage: Stage, seed: number): Promise<Order[]> {
  const world = await createWorld(stage, seed);
  // Most runs start with a book. In the others the faults hit the first sync too.
  if (world.random.chance(0.8)) {
    await syncAll(world);
  }
  world.tablets.forEach(tablet => (tablet.network.isFaulty = true));
  for (let count = 0; count < STEPS; count++) {
    await step(world).catch(ignoreWhatTheAppWouldSay);
  }

  await onEach(world, async tablet => {
    tablet.network.isFaulty = false;
    tablet.diskFault = undefined;
    await tablet.sync();
    await tablet.network.deliverStrays();
  });
  // One round may find a session ended, one pushes, and one pulls what the others pushed.
  for (let round = 0; round < 3; round++) {
    await syncAll(world);
  }
  // What counts is what is stored, not what is in memory.
  await onEach(world, tablet => tablet.kill().then(() => tablet.open()));
  return checkPromises(world);
}
