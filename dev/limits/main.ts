// npm run check:limits -- [limit ...]
import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {megabytes, ms, printRow} from '../../bench/measure';
import {runCommand} from '../../server/startup';
import {BuiltServer} from '../testing/built-server';
import {addSmallCompany} from '../testing/small-company';
import {FILE_TRIALS} from './file-trials';
import {RECORD_TRIALS} from './record-trials';
import {ALL_LIMITS, HEAP_MB, heapCap, runTrial, type Trial} from './trial';

/** Of a process and the converters that it has started. */
async function residentBytes(pid: number | undefined): Promise<number> {
  const {stdout} = await promisify(execFile)('ps', ['-Ao', 'rss,pid,ppid']);
  return stdout
    .split('\n')
    .map(line => line.trim().split(/ +/).map(Number))
    .filter(([, ...ids]) => ids.some(id => id === pid))
    .reduce((sum, [kilobytes = 0]) => sum + kilobytes * 1024, 0);
}

async function tryOnNewServer(trials: readonly Trial[]): Promise<void> {
  const server = await BuiltServer.create(heapCap(trials[0]?.heapMb));
  let peak = 0;
  const sample = (): Promise<unknown> =>
    residentBytes(server.pid).then(bytes => (peak = Math.max(peak, bytes)));
  const sampler = setInterval(sample, 200);
  try {
    await server.start();
    const manager = await server.addFirstManager();
    const office = {manager, ...(await addSmallCompany(manager))};
    for (const trial of trials) {
      peak = 0;
      const {takenMs, refusedMs} = await runTrial(trial, office);
      await sample();
      printRow(
        `${ALL_LIMITS[trial.limit].toLocaleString('en')} ${trial.unit}`,
        ms(takenMs),
        ms(refusedMs),
        megabytes(peak),
      );
    }
  } finally {
    clearInterval(sampler);
    await server.close();
  }
}

runCommand(async () => {
  const asked = process.argv.slice(2);
  const trials = [...RECORD_TRIALS, ...FILE_TRIALS].filter(
    ({limit}) => asked.length === 0 || asked.includes(limit),
  );
  printRow(`With a heap of ${HEAP_MB} MB`, 'taken', 'one more', 'memory');
  await tryOnNewServer(trials.filter(trial => !trial.isHeavy));
  for (const trial of trials.filter(({isHeavy}) => isHeavy)) {
    await tryOnNewServer([trial]);
  }
});
