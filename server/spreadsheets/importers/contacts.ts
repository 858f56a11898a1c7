import type {Contact} from '../../../models/customer';
import type {Difference} from '../../../models/spreadsheets';
import type {Values} from '../reading/fields';
import type {Row} from '../reading/read-rows';
import {nameKey} from './directories';
import {compare} from './importer';

export interface ContactChange {
  stored?: Contact;
  details: Pick<Contact, 'name' | 'role' | 'email' | 'phone'>;
  differences: Difference[];
}

const valuesOf = (contact: Contact): Values => ({
  contactName: contact.name,
  contactRole: contact.role,
  contactEmail: contact.email,
  contactPhone: contact.phone,
});

/** Each contact that the rows give, once. */
function contactsIn(rows: readonly Row[]): Values[] {
  const given = rows
    .map(
      ({values: {contactName, contactRole, contactEmail, contactPhone}}) => ({
        contactName: contactName || undefined,
        contactRole,
        contactEmail,
        contactPhone,
      }),
    )
    .filter(it => it.contactName || it.contactEmail || it.contactPhone);
  return [...new Map(given.map(it => [JSON.stringify(it), it])).values()];
}

/** The contacts that a customer's rows add or change. One without a name is named after the customer. */
export function contactChanges(
  rows: readonly Row[],
  held: readonly Contact[],
  customerName: string,
): ContactChange[] {
  const unclaimed = new Set(
    [...held].sort((a, b) => Number(b.active) - Number(a.active)),
  );
  function claim(isMeant: (contact: Contact) => boolean): Contact | undefined {
    const contact = [...unclaimed].find(isMeant);
    return contact && unclaimed.delete(contact) ? contact : undefined;
  }

  return contactsIn(rows)
    .filter(
      given =>
        !claim(it => compare(valuesOf(it), given).differences.length === 0),
    )
    .map(given => {
      const {contactName, contactEmail} = given;
      const stored =
        claim(
          it =>
            !contactName &&
            it.email !== '' &&
            nameKey(it.email) === nameKey(contactEmail ?? ''),
        ) ??
        claim(it => nameKey(it.name) === nameKey(contactName ?? customerName));
      const before = stored && valuesOf(stored);
      const {changes, differences} = compare(before, given);
      const values = {...before, ...changes};
      const details = {
        name: values.contactName ?? customerName,
        role: values.contactRole ?? '',
        email: values.contactEmail ?? '',
        phone: values.contactPhone ?? '',
      };
      return {stored, details, differences};
    });
}
