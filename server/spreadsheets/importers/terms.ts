import {randomUUID} from 'node:crypto';
import type {PaymentTerm} from '../../../models/payment-term';
import {loadAll, nameKey} from './directories';
import type {ImportBatch} from './importer';

export const DEFAULT_TERMS = 'Due on receipt';

const labelKey = (label: string): string => nameKey(label).replace(/[ -]/g, '');

/** Nothing for a label that does not say all there is to say about its terms. */
function netDaysIn(label: string): number | undefined {
  const key = labelKey(label);
  const days =
    key === labelKey(DEFAULT_TERMS)
      ? '0'
      : /^net(\d{1,3})(days)?$/.exec(key)?.[1];
  return days === undefined ? undefined : Number(days);
}

/** Finds terms by their label, and makes those that explain themselves, such as "Net 30". */
export async function loadTerms({
  workspace,
  tally,
}: ImportBatch): Promise<(label: string) => Promise<PaymentTerm | undefined>> {
  const all = await loadAll(workspace, 'paymentTerms');
  // Of two with one label, the active one comes last and is kept.
  all.sort((a, b) => Number(a.active) - Number(b.active));
  const index = new Map(all.map(terms => [labelKey(terms.label), terms]));
  return async label => {
    const netDays = netDaysIn(label);
    if (!index.has(labelKey(label)) && netDays !== undefined) {
      const terms = {
        id: randomUUID(),
        updatedAt: workspace.now,
        label,
        netDays,
        depositPercent: '0',
        active: true,
      };
      await workspace.put('paymentTerms', terms);
      index.set(labelKey(label), terms);
      tally.added.add(label);
    }
    return index.get(labelKey(label));
  };
}
