import type {Share, ShareContent} from '../../models/share';
import type {User} from '../../models/user';
import {isManager} from '../../rules/access';
import {type Workspace, writeRecords} from '../records/workspace';
import {conflict, invalid, notFound, Refusal} from '../refusal';
import type {Services} from '../services';
import {PushContext} from '../sync/push-context';
import {shareWriter} from '../sync/writers/shares';

/** Who is asking, and at which address they reached the server. */
export interface Caller {
  user: User;
  origin: string;
}

// Stricter than a push, which also takes a former rep's queued work: a reply here holds the token.
async function seesCustomer(
  workspace: Workspace,
  user: User,
  customerId: string,
): Promise<boolean> {
  const customer = await workspace.get('customers', customerId);
  return (
    customer !== undefined &&
    (isManager(user) || customer.assignedRepId === user.id)
  );
}

async function putShare(
  workspace: Workspace,
  {user, origin}: Caller,
  share: Share,
): Promise<Share> {
  try {
    await shareWriter.put(new PushContext(workspace, user, origin), share);
  } catch (error) {
    throw error instanceof Refusal && error.code === 'missingReference'
      ? notFound(error.message)
      : error;
  }
  return (await workspace.get('shares', share.id)) ?? share;
}

/** The same id again gives the first share. */
export const createShare = (
  services: Services,
  caller: Caller,
  content: ShareContent & {id: string},
): Promise<Share> =>
  writeRecords(services, async workspace => {
    const {customerId} = (await workspace.get('shares', content.id)) ?? content;
    if (!(await seesCustomer(workspace, caller.user, customerId))) {
      throw notFound('You have no such customer.');
    }
    return putShare(workspace, caller, {...content, updatedAt: workspace.now});
  });

/** Queues the link for its contact's present address. */
export const emailShare = (
  services: Services,
  caller: Caller,
  shareId: string,
): Promise<Share> =>
  writeRecords(services, async workspace => {
    const share = await workspace.get('shares', shareId);
    if (
      !share ||
      !(await seesCustomer(workspace, caller.user, share.customerId))
    ) {
      throw notFound('You have no such link.');
    }
    if (!services.mailer) {
      throw conflict('emailNotSetUp', 'Email is not set up on this server.');
    }
    const contact = await workspace.get('contacts', share.contactId);
    if (!contact?.email) {
      throw invalid('This contact has no email address.');
    }
    return putShare(workspace, caller, {
      ...share,
      revokedAt: undefined,
      emailTo: contact.email,
    });
  });
