import {FILE_TRIALS} from '../dev/limits/file-trials';
import {RECORD_TRIALS} from '../dev/limits/record-trials';
import {ALL_LIMITS, heapCap, runTrial} from '../dev/limits/trial';
import {expect, test} from './support/fixtures';

test.use({settings: heapCap()});

test('under a memory cap, the server takes each limit and refuses one more, naming the limit', async ({
  manager,
  company,
}) => {
  const trials = [...RECORD_TRIALS, ...FILE_TRIALS];
  expect(new Set(trials.map(({limit}) => limit))).toEqual(
    new Set(Object.keys(ALL_LIMITS)),
  );
  for (const trial of trials.filter(({isHeavy}) => !isHeavy)) {
    await test.step(trial.unit, () => runTrial(trial, {manager, ...company}));
  }
});
