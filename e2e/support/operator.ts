import {expect} from '@playwright/test';
import {sql} from 'kysely';
import {openDatabase} from '../../server/database/connection';

const OTHER_CONNECTIONS = sql`
  pg_stat_activity where datname = current_database()
    and backend_type = 'client backend' and application_name <> 'operator'
`;

/** A hand on one test's own database, to stall and to cut its servers' connections. */
export class Operator {
  constructor(database) {
    this.database = database;
  }

  static async of(server) {
    const url = new URL(server.database.url);
    url.searchParams.set('application_name', 'operator');
    return new Operator(await openDatabase(url.href));
  }

  rows = async statement => (await statement.execute(this.database)).rows;

  /** Resolves to how many there were. */
  async cutConnections() {
    const cut = sql`select pg_terminate_backend(pid) from ${OTHER_CONNECTIONS}`;
    return (await this.rows(cut)).length;
  }

  /** Holds a statement's locks until the returned function is called. */
  async hold(statement) {
    const transaction = await this.database.startTransaction().execute();
    await statement.execute(transaction);
    this.release = async () => {
      this.release = undefined;
      await transaction.rollback().execute();
    };
    return this.release;
  }

  /** A write then stops with its records written, just short of its commit. */
  stallWrites = () => this.hold(sql`lock table change_log in share mode`);

  untilStalled = (count = 1) =>
    expect
      .poll(async () => {
        const stalled = sql`select from ${OTHER_CONNECTIONS} and wait_event_type = 'Lock'`;
        return (await this.rows(stalled)).length;
      })
      .toBeGreaterThanOrEqual(count);

  async close() {
    await this.release?.();
    await this.database.destroy();
  }
}
