import {type Workspace, writeRecords} from '../records/workspace';
import type {Services} from '../services';
import {forgetMail, type QueuedMail, settledMail} from './mail-queue';

async function reportOnShare(
  workspace: Workspace,
  {recordId, failure}: QueuedMail,
): Promise<void> {
  const share = await workspace.get('shares', recordId);
  if (share) {
    await workspace.put('shares', {
      ...share,
      mailStatus: failure ? 'failed' : 'sent',
      mailFailure: failure,
    });
  }
}

async function reportOnOrder(
  workspace: Workspace,
  {recordId, contactId, failure}: QueuedMail,
): Promise<void> {
  const order = failure && (await workspace.get('orders', recordId));
  if (order && order.confirmation) {
    const contact = await workspace.get('contacts', contactId);
    const isTheirs = contact?.customerId === order.customerId;
    const to = isTheirs ? contact.email || contact.name : '';
    const others = order.confirmation.undelivered?.filter(
      other => other.contactId !== contactId,
    );
    const undelivered = [...(others ?? []), {contactId, to, reason: failure}];
    await workspace.put('orders', {
      ...order,
      confirmation: {...order.confirmation, undelivered},
    });
  }
}

/**
 * Writes how each settled mail ended onto its share or order, where the rep's
 * next sync finds it. Doing so twice is harmless, so the queue forgets last.
 */
export async function reportOutcomes(services: Services): Promise<void> {
  const settled = await settledMail(services.database);
  if (settled.length > 0) {
    await writeRecords(services, async workspace => {
      for (const mail of settled) {
        const report = mail.kind === 'link' ? reportOnShare : reportOnOrder;
        await report(workspace, mail);
      }
    });
    await forgetMail(
      services.database,
      settled.map(mail => mail.id),
    );
  }
}
