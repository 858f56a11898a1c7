import type {Customer} from '../../../models/customer';
import {isManager} from '../../../rules/access';
import {codeKey} from '../../../rules/codes';
import {saveCustomer} from '../../records/customers';
import type {Workspace} from '../../records/workspace';
import type {EntityWriter} from './entity-writer';

async function isTaken(
  workspace: Workspace,
  {id, accountNo}: Customer,
): Promise<boolean> {
  const key = codeKey(accountNo);
  const holders = await workspace.find('customers', 'accountKey', [key]);
  return holders.some(holder => holder.id !== id);
}

export const customerWriter: EntityWriter<'customers'> = {
  async put(context, sent) {
    const {workspace, user} = context;
    await context.checkHolds('customers', sent.id);
    await context.checkLatest('customers', sent);
    const stored = await workspace.get('customers', sent.id);
    if (isManager(user)) {
      const assignedRepId = sent.assignedRepId ?? stored?.assignedRepId;
      return saveCustomer(workspace, {...sent, assignedRepId});
    }
    // Orders wait on a rep's new customer, so it is never refused for what
    // the rep could not know: a number that is taken, or terms since deleted.
    const terms = await workspace.get('paymentTerms', sent.paymentTermId);
    return saveCustomer(workspace, {
      ...sent,
      accountNo: (await isTaken(workspace, sent)) ? '' : sent.accountNo,
      paymentTermId: terms?.id,
      assignedRepId: stored ? stored.assignedRepId : user.id,
    });
  },

  checkDelete: (context, stored) => context.checkHolds('customers', stored.id),
};
