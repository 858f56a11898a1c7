import type {Share} from '../../../models/share';
import {isOpenTo} from '../../../rules/promotions';
import {expiryOf, isLinkOpen} from '../../../rules/shares';
import {randomToken} from '../../accounts/sessions.service';
import {checkReferences} from '../../records/integrity';
import type {Workspace} from '../../records/workspace';
import {conflict, invalid} from '../../refusal';
import type {PushContext} from '../push-context';
import type {EntityWriter} from './entity-writer';

async function checkContent(workspace: Workspace, sent: Share): Promise<void> {
  await checkReferences(workspace, 'shares', sent);
  const customer = await workspace.get('customers', sent.customerId);
  const contact = await workspace.get('contacts', sent.contactId);
  const promotion = await workspace.get('promotions', sent.promotionId);
  if (!sent.catalogId && !promotion) {
    throw invalid('A link needs a catalog, a promotion or both.');
  }
  if (!customer?.active) {
    throw invalid('This customer is inactive.');
  }
  if (contact?.customerId !== customer.id) {
    throw invalid('The contact is not one of this customer’s.');
  }
  if (promotion && !isOpenTo(promotion, customer.id)) {
    throw invalid('The promotion is not open to this customer.');
  }
}

async function issueLink(context: PushContext, sent: Share): Promise<Share> {
  const {workspace, user, origin} = context;
  await context.checkLatest('shares', sent);
  await checkContent(workspace, sent);
  return {
    id: sent.id,
    updatedAt: workspace.now,
    customerId: sent.customerId,
    contactId: sent.contactId,
    catalogId: sent.catalogId,
    promotionId: sent.promotionId,
    message: sent.message,
    token: randomToken(),
    origin,
    sentById: user.id,
    sentAt: workspace.now,
    expiresAt: expiryOf(workspace.at),
  };
}

/**
 * A link can only be revoked or mailed. Neither can be undone, so a stale copy
 * does no harm, and an address is mailed again only if its mail failed.
 */
function withWishes(share: Share, sent: Share, now: string): Share {
  if (sent.revokedAt) {
    return share.revokedAt ? share : {...share, revokedAt: now, updatedAt: now};
  }
  const {emailTo} = sent;
  const isMailed = emailTo === share.emailTo && share.mailStatus !== 'failed';
  if (!emailTo || isMailed) {
    return share;
  }
  if (!isLinkOpen(share, now)) {
    throw conflict('linkClosed', 'This link has expired or was revoked.');
  }
  return {
    ...share,
    emailTo,
    mailStatus: 'queued',
    mailFailure: undefined,
    updatedAt: now,
  };
}

export const shareWriter: EntityWriter<'shares'> = {
  async put(context, sent) {
    const {workspace} = context;
    const stored = await workspace.get('shares', sent.id);
    await context.checkHolds('customers', (stored ?? sent).customerId);
    const share = stored ?? (await issueLink(context, sent));
    await workspace.put('shares', withWishes(share, sent, workspace.now));
  },

  checkDelete: (context, stored) =>
    context.checkHolds('customers', stored.customerId),
};
