import {putChecked} from '../../records/integrity';
import type {EntityWriter} from './entity-writer';

export const contactWriter: EntityWriter<'contacts'> = {
  async put(context, contact) {
    const stored = await context.workspace.get('contacts', contact.id);
    await context.checkHolds('customers', stored?.customerId);
    await context.checkHolds('customers', contact.customerId);
    await context.checkLatest('contacts', contact);
    await putChecked(context.workspace, 'contacts', contact);
  },

  checkDelete: (context, stored) =>
    context.checkHolds('customers', stored.customerId),
};
