import type {Entity} from '../../models/entities';
import type {SyncedRecord} from '../../models/fields';
import type {User} from '../../models/user';
import {HANDOVER_GRACE_DAYS, isManager} from '../../rules/access';
import {DAY_MS} from '../../rules/calendar';
import type {PriceList} from '../../rules/price-list';
import type {Workspace} from '../records/workspace';
import {conflict, forbidden} from '../refusal';

/** Who is pushing, what they hold, and which of two versions is the later. */
export class PushContext {
  private formerlyHeld?: Set<string>;

  constructor(
    readonly workspace: Workspace,
    readonly user: User,
    /** The address at which they reached the server. */
    readonly origin?: string,
    /** Of every product that is ordered, if already loaded. */
    readonly prices?: PriceList,
  ) {}

  /** Last write wins, and a tie goes to the later arrival. */
  async checkLatest(
    entity: Entity,
    {id, updatedAt}: SyncedRecord,
  ): Promise<void> {
    const stored = await this.workspace.get(entity, id);
    const rival = stored?.updatedAt ?? this.workspace.deletedAt({entity, id});
    if (rival !== undefined && rival > updatedAt) {
      throw conflict(
        'superseded',
        stored
          ? 'Someone changed this after you did, and their version stands.'
          : 'Someone deleted this after you changed it.',
      );
    }
  }

  /** A rep holds what is assigned to them and, for work already queued, what lately was. */
  async holds(record: {id: string; assignedRepId?: string}): Promise<boolean> {
    if (isManager(this.user) || record.assignedRepId === this.user.id) {
      return true;
    }
    const {transaction, at} = this.workspace;
    const since = new Date(at.getTime() - HANDOVER_GRACE_DAYS * DAY_MS);
    this.formerlyHeld ??= new Set(
      await transaction.handedOver(this.user.id, since),
    );
    return this.formerlyHeld.has(record.id);
  }

  /** An unknown record passes: it is new, or the check of references will refuse it. */
  async checkHolds(
    entity: 'customers' | 'orders',
    id: string | undefined,
  ): Promise<void> {
    const record = await this.workspace.get(entity, id);
    if (record && !(await this.holds(record))) {
      const noun = entity === 'orders' ? 'order' : 'customer';
      throw forbidden(`This ${noun} is not assigned to you.`);
    }
  }
}
