import {DAY_MS} from '../../../rules/calendar';
import {randomToken} from '../../accounts/sessions.service';
import {putChecked} from '../../records/integrity';
import {conflict, invalid} from '../../refusal';
import type {EntityWriter} from './entity-writer';

const LINK_DAYS = 30;

export const shareWriter: EntityWriter<'shares'> = {
  async put(context, share) {
    const {workspace} = context;
    await context.checkHolds('customers', share.customerId);
    if (await workspace.get('shares', share.id)) {
      throw conflict('serverOwned', 'This link has already been sent.');
    }
    await context.checkLatest('shares', share);
    const contact = await workspace.get('contacts', share.contactId);
    if (contact?.customerId !== share.customerId) {
      throw invalid('The contact is not one of this customer’s.');
    }
    await putChecked(workspace, 'shares', {
      ...share,
      token: randomToken(),
      sentAt: workspace.now,
      expiresAt: new Date(+workspace.at + LINK_DAYS * DAY_MS).toISOString(),
    });
  },

  checkDelete: (context, stored) =>
    context.checkHolds('customers', stored.customerId),
};
