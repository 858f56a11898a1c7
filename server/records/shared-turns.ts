import type {CoreServices} from '../services';
import {type Workspace, writeRecords} from './workspace';

interface Turn<Job, Value> {
  jobs: Job[];
  values: Promise<Value[]>;
}

/**
 * Lets jobs that wait for the write lock together share one transaction, so
 * that a busier server does less for each. `work` gives a value for each job.
 */
export function shareTurns<Job, Value>(
  services: CoreServices,
  work: (workspace: Workspace, jobs: Job[]) => Promise<Value[]>,
  fitTogether: (jobs: Job[]) => boolean,
): (job: Job) => Promise<Value> {
  let waiting: Turn<Job, Value> | undefined;

  function begin(jobs: Job[]): Turn<Job, Value> {
    const close = (): void => {
      waiting = waiting?.jobs === jobs ? undefined : waiting;
    };
    const values = writeRecords(services, workspace => {
      close();
      return work(workspace, jobs);
    });
    return {jobs, values: values.finally(close)};
  }

  return async job => {
    if (!waiting || !fitTogether([...waiting.jobs, job])) {
      waiting = begin([]);
    }
    const {jobs, values} = waiting;
    const place = jobs.push(job) - 1;
    try {
      return (await values)[place] as Value;
    } catch (error) {
      if (jobs.length === 1) {
        throw error;
      }
      // One job's failure must not be the others'.
      return (await begin([job]).values)[0] as Value;
    }
  };
}
