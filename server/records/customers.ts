import type {Customer} from '../../models/customer';
import {isManager} from '../../rules/access';
import {coordinatesAfter, pinnedAddress} from '../../rules/locations';
import {checkReferences, checkUnique} from './integrity';
import {nextAccountNumber} from './serials';
import type {Workspace} from './workspace';

/** A customer's history goes with it: the orders of its old rep, and those that no rep holds. */
async function moveOrders(
  workspace: Workspace,
  {id, assignedRepId}: Customer,
  formerRepId: string | undefined,
): Promise<void> {
  for (const order of await workspace.find('orders', 'customerId', [id])) {
    const holder = await workspace.get('users', order.assignedRepId);
    const hadNoRep = !formerRepId && (!holder || isManager(holder));
    if (order.assignedRepId === formerRepId || hadNoRep) {
      // `updatedAt` stays, so that the former rep's queued edit of a draft still wins.
      await workspace.put('orders', {...order, assignedRepId});
    }
  }
}

/** Stores a customer with all that follows. A missing account number or location is kept or given. */
export async function saveCustomer(
  workspace: Workspace,
  sent: Customer,
): Promise<void> {
  const stored = await workspace.get('customers', sent.id);
  await checkReferences(workspace, 'customers', sent);
  await checkUnique(workspace, 'customers', sent);
  const address = pinnedAddress(sent);
  const coordinates =
    coordinatesAfter(sent, stored) ?? (address && workspace.geocode?.(address));
  const customer = {
    ...sent,
    lat: coordinates?.lat,
    lng: coordinates?.lng,
    accountNo:
      sent.accountNo ||
      stored?.accountNo ||
      (await nextAccountNumber(workspace)),
  };
  await workspace.put('customers', customer);
  if (stored && stored.assignedRepId !== customer.assignedRepId) {
    await moveOrders(workspace, customer, stored.assignedRepId);
  }
}
