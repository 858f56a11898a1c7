import {addressSchema} from '../../../models/address';
import type {Customer} from '../../../models/customer';
import {SHEET_LIMITS} from '../../../models/spreadsheets';
import {saveCustomer} from '../../records/customers';
import type {Workspace} from '../../records/workspace';
import type {Values} from '../reading/fields';
import {lacks} from '../reading/read-rows';
import {contactChanges} from './contacts';
import {loadCustomers, loadPeople, unknownRep} from './directories';
import {freshIds} from './fresh-ids';
import {
  compare,
  contradiction,
  type Importer,
  isSound,
  sharedValues,
} from './importer';
import {DEFAULT_TERMS, loadTerms} from './terms';

/** What a customer's rows have in common. Each row may add a contact. */
const OWN_COLUMNS = [
  'name',
  'line1',
  'city',
  'region',
  'postalCode',
  'country',
  'terms',
  'rep',
] as const;

const valuesOf = async (
  workspace: Workspace,
  customer: Customer,
): Promise<Values> => ({
  name: customer.name,
  ...customer.billAddress,
  terms: (await workspace.get('paymentTerms', customer.paymentTermId))?.label,
  rep: (await workspace.get('users', customer.assignedRepId))?.email,
});

export const customerImporter: Importer = {
  filled: ['accountNo'],
  groupedBy: ['accountNo'],

  async open(batch) {
    const {workspace, tally} = batch;
    const customerOf = await loadCustomers(batch);
    const personOf = await loadPeople(batch);
    const termsOf = await loadTerms(batch);
    const newCustomerId = await freshIds(batch, 'customers');
    const newContactId = await freshIds(batch, 'contacts');
    await workspace.find(
      'contacts',
      'customerId',
      batch.rows.map(({values}) => customerOf(values.accountNo)?.id),
    );

    return async group => {
      const rows = group.filter(isSound);
      const [first] = rows;
      const {accountNo = ''} = group[0].values;
      const subject = `The account "${accountNo}"`;
      const problem =
        rows.length > SHEET_LIMITS.rowsPerCustomer
          ? `${subject} is in more than ${SHEET_LIMITS.rowsPerCustomer} rows.`
          : contradiction(subject, rows, OWN_COLUMNS);
      if (!first || problem) {
        return problem;
      }

      const stored = customerOf(accountNo);
      const given = sharedValues(rows, OWN_COLUMNS);
      const name = given.name ?? stored?.name;
      if (!name) {
        return lacks('name');
      }
      const rep = personOf(given.rep);
      if (given.rep && !rep) {
        return unknownRep(given.rep);
      }
      if (rep && !rep.active && rep.id !== stored?.assignedRepId) {
        return `The rep "${given.rep}" is deactivated.`;
      }
      const label = given.terms || (stored ? undefined : DEFAULT_TERMS);
      const terms = label ? await termsOf(label) : undefined;
      if (label && !terms) {
        return `Unknown terms "${label}". Add them under Payment terms first.`;
      }

      const held = stored && (await valuesOf(workspace, stored));
      const {changes, differences} = compare(held, {
        ...given,
        terms: terms?.label,
        rep: rep?.email,
      });
      const contacts = contactChanges(
        rows,
        await workspace.find('contacts', 'customerId', [stored?.id]),
        name,
      );
      if (differences.length + contacts.length === 0) {
        return tally.countUnchanged();
      }

      const updatedAt = workspace.now;
      const customer: Customer = {
        ...(stored ?? {
          id: newCustomerId(),
          accountNo,
          shipAddresses: [],
          active: true,
        }),
        updatedAt,
        name,
        billAddress: addressSchema.parse({...held, ...changes}),
        paymentTermId: changes.terms ? terms?.id : stored?.paymentTermId,
        assignedRepId: rep?.id ?? stored?.assignedRepId,
      };
      if (differences.length > 0) {
        await saveCustomer(workspace, customer);
      }
      for (const contact of contacts) {
        await workspace.put('contacts', {
          ...(contact.stored ?? {
            id: newContactId(),
            customerId: customer.id,
            active: true,
          }),
          ...contact.details,
          updatedAt,
        });
        differences.push(...contact.differences);
      }
      tally.count(
        stored ? 'updated' : 'created',
        first,
        [customer.accountNo, name],
        differences,
      );
    };
  },
};
