import {startSchedule} from './schedule';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function gapsBetweenSyncs(succeeds) {
  const times = [];
  const schedule = startSchedule(
    async () => times.push(Date.now()) && succeeds,
  );
  await jest.advanceTimersByTimeAsync(300_000);
  schedule.stop();
  return times.slice(1).map((time, index) => time - times[index]);
}

test('syncs every 30 seconds', async () => {
  expect(new Set(await gapsBetweenSyncs(true))).toEqual(new Set([30_000]));
});

test('backs off after failures, to at most 10 seconds', async () => {
  const gaps = await gapsBetweenSyncs(false);
  expect(gaps[0]).toBeLessThanOrEqual(1000);
  expect(gaps.at(-1)).toBeGreaterThanOrEqual(5000);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(10_000);
});

test('requests during a sync make one more, after it', async () => {
  const sync = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, 1000, true)),
  );
  const schedule = startSchedule(sync);
  await jest.advanceTimersByTimeAsync(100);
  schedule.syncWithin(0);
  await jest.advanceTimersByTimeAsync(100);
  schedule.syncWithin(0);
  await jest.advanceTimersByTimeAsync(700);
  expect(sync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(sync).toHaveBeenCalledTimes(2);
  schedule.stop();
});
