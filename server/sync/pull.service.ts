import {byEntity} from '../../models/entities';
import type {PullQuery, PullReply} from '../../models/sync';
import type {User} from '../../models/user';
import type {CoreServices} from '../services';
import {cursorOf, stampOf} from './cursor';
import {checkEpoch} from './epoch';
import {audiencesFor, readDelta, readLogPage} from './log-pages';

export function pull(
  {records, clock, mailer}: CoreServices,
  user: User,
  query: PullQuery,
): Promise<PullReply> {
  const {since, pageSize} = query;
  return records.read(async snapshot => {
    const epoch = await checkEpoch(snapshot, query.epoch);
    const {entries, last, hasMore} = await readLogPage(
      snapshot,
      {after: since ? stampOf(since) : 0n, audiences: audiencesFor(user)},
      pageSize,
    );
    const {changes, removed} = await readDelta(snapshot, user, entries);
    return {
      changes,
      removed: since ? removed : byEntity(() => []),
      next: cursorOf(last),
      hasMore,
      epoch,
      role: user.role,
      serverTime: clock().toISOString(),
      canEmail: mailer !== undefined,
    };
  });
}
