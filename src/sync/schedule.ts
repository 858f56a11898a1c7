import type {Unsubscribe} from '../device/core-device';

const EVERY_MS = 30_000;
const FIRST_RETRY_MS = 1000;
// With a request's time-out, this keeps an order within 30 seconds of its
// number even when the device never reports that the network is back.
const LONGEST_RETRY_MS = 10_000;

export interface Schedule {
  /** Syncs within this long, or straight after the sync that is under way. */
  syncWithin: (delayMs: number) => void;
  stop: Unsubscribe;
}

/** Runs `sync` every 30 seconds, and sooner, with backoff and jitter, after a failure. */
export function startSchedule(sync: () => Promise<boolean>): Schedule {
  // One timer for each delay asked for, so that a later wish never puts off an earlier one.
  const timers = new Map<number, ReturnType<typeof setTimeout>>();
  let state: 'waiting' | 'running' | 'overdue' | 'stopped' = 'waiting';
  let failures = 0;

  function clearTimers(): void {
    timers.forEach(timer => clearTimeout(timer));
    timers.clear();
  }

  function syncWithin(delayMs: number): void {
    if (state !== 'stopped' && !timers.has(delayMs)) {
      timers.set(delayMs, setTimeout(run, delayMs));
    }
  }

  function scheduleNext(hasSucceeded: boolean): void {
    failures = hasSucceeded ? 0 : failures + 1;
    const backoffMs = Math.min(
      FIRST_RETRY_MS * 2 ** (failures - 1),
      LONGEST_RETRY_MS,
    );
    const delayMs = hasSucceeded
      ? EVERY_MS
      : backoffMs * (0.5 + Math.random() / 2);
    if (state !== 'stopped') {
      syncWithin(state === 'overdue' ? 1 : delayMs);
      state = 'waiting';
    }
  }

  function run(): void {
    clearTimers();
    if (state === 'waiting') {
      state = 'running';
      sync().then(scheduleNext);
    } else {
      state = 'overdue';
    }
  }

  syncWithin(0);
  return {
    syncWithin,
    stop() {
      state = 'stopped';
      clearTimers();
    },
  };
}
