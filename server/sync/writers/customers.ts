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

/**
 * Orders wait on a customer, so this refuses none for what its sender could
 * not know: an account number that is taken, or terms since deleted.
 */
export async function saveLeniently(
  workspace: Workspace,
  customer: Customer,
): Promise<void> {
  const terms = await workspace.get('paymentTerms', customer.paymentTermId);
  await saveCustomer(workspace, {
    ...customer,
    accountNo: (await isTaken(workspace, customer)) ? '' : customer.accountNo,
    paymentTermId: terms?.id,
  });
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
    const assignedRepId = stored ? stored.assignedRepId : user.id;
    return saveLeniently(workspace, {...sent, assignedRepId});
  },

  checkDelete: (context, stored) => context.checkHolds('customers', stored.id),
};
