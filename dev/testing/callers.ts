import type {LinkedShare} from '../../models/share';
import {ApiClient} from './api-client';
import {put} from './builders';
import {aCatalogOf, addLink} from './shared-links';
import type {SmallCompany} from './small-company';

/**
 * The columns of the access tables: a stranger, a buyer who shows their link's
 * token as a session, the customer's rep, another rep, a deactivated rep and a manager.
 */
export async function addCallers(
  manager: ApiClient,
  {rep, otherRep, customer, contact, teapot}: SmallCompany,
  sharedPicture?: string,
): Promise<{callers: ApiClient[]; link: LinkedShare}> {
  const catalog = aCatalogOf([teapot], sharedPicture);
  const leaver = await manager.addUser('Lee Leaver');
  await manager.store([
    put('catalogs', catalog),
    // Were they still active, a former rep's queued work would be taken.
    put('customers', {...customer, assignedRepId: leaver.user.id}),
    put('customers', customer),
    put('users', {...leaver.user, active: false}),
  ]);
  const link = await addLink(rep, contact, {catalogId: catalog.id});
  const showing = (token: string = ''): ApiClient =>
    new ApiClient(manager.endpoint, token, {
      ...rep.user,
      email: contact.email,
    });
  return {
    link,
    callers: [showing(), showing(link.token), rep, otherRep, leaver, manager],
  };
}
