import {BOOK_PARTS, type BookPart} from '../../models/sync';
import type {User} from '../../models/user';
import type {HttpServer} from '../http/http-server';
import type {RecordStore} from '../records/record-store';
import {repeatWhileRunning} from '../repeat';
import {readersOf} from './log-pages';
import type {ReadyPages} from './ready-pages';

const POLL_MS = 2000;
/** First syncs are rare, so after fewer changes a page is made again only when a device asks. */
const MANY_CHANGES = 1000;

/** Each run of pages once, with someone who may read it. */
const distinctRuns = (users: User[]): Iterable<[BookPart, User]> =>
  new Map(
    BOOK_PARTS.flatMap(part =>
      users.map((user): [string, [BookPart, User]] => [
        JSON.stringify(readersOf(part, user)),
        [part, user],
      ]),
    ),
  ).values();

async function prepareAll(
  records: RecordStore,
  pages: ReadyPages,
  stop?: AbortSignal,
): Promise<void> {
  const users = await records.read(snapshot =>
    snapshot.find('users', 'active', ['true']),
  );
  for (const [part, user] of distinctRuns(users)) {
    let page = {last: 0n, hasMore: true};
    while (page.hasMore && !stop?.aborted) {
      const query = {after: page.last, ...readersOf(part, user)};
      page = await records.read(async snapshot =>
        pages.get(snapshot, user, await snapshot.epoch(), query),
      );
    }
  }
}

/** A step that makes everyone's pages if much has changed, and nothing since the step before. */
export function pagePreparer(
  records: RecordStore,
  pages: ReadyPages,
): (stop?: AbortSignal) => Promise<void> {
  let prepared = 0n;
  let seen: bigint | undefined;
  let dealtWith: bigint | undefined;
  return async stop => {
    const last = await records.read(snapshot => snapshot.lastStamp());
    const isQuiet = last === seen;
    seen = last;
    if (!isQuiet || last === dealtWith) {
      return;
    }
    const changes = await records.read(snapshot =>
      snapshot.readLog({after: prepared, upTo: last}, MANY_CHANGES),
    );
    if (changes.length === MANY_CHANGES) {
      await prepareAll(records, pages, stop);
      prepared = last;
    }
    dealtWith = last;
  };
}

/** After a start or an import, so that the first device to sync waits no longer than the second. */
export function keepPagesReady(
  server: HttpServer,
  records: RecordStore,
  pages: ReadyPages,
): void {
  repeatWhileRunning(server, POLL_MS, pagePreparer(records, pages));
}
