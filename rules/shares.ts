import type {Promotion} from '../models/promotion';
import type {Share} from '../models/share';
import {DAY_MS} from './calendar';

export const LINK_DAYS = 30;

export const expiryOf = (sentAt: Date): string =>
  new Date(sentAt.getTime() + LINK_DAYS * DAY_MS).toISOString();

/** A share that has not reached the server yet has all its days ahead of it. */
export const isLinkOpen = (
  {revokedAt, expiresAt}: Share,
  now: string,
): boolean => !revokedAt && (!expiresAt || now <= expiresAt);

export type ShareStage =
  | 'revoked'
  | 'answered'
  | 'expired'
  | 'failed'
  | 'waiting'
  | 'sending'
  | 'emailed'
  | 'shared';

/** The one thing that a rep most needs to know about a link. */
export function shareStageOf(share: Share, now: string): ShareStage {
  if (share.revokedAt) {
    return 'revoked';
  }
  if (share.answeredAt) {
    return 'answered';
  }
  if (!isLinkOpen(share, now)) {
    return 'expired';
  }
  switch (share.mailStatus) {
    case 'queued':
      return 'sending';
    case 'sent':
      return 'emailed';
    case 'failed':
      return 'failed';
    case undefined:
      return share.token && !share.emailTo ? 'shared' : 'waiting';
  }
}

/** Worth telling a buyer about: running, or still to come. */
export const isWorthSending = (promotion: Promotion, day: string): boolean =>
  promotion.active && day <= promotion.endsAt;
