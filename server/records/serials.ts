import type {OrderType} from '../../models/order';
import {codeKey} from '../../rules/codes';
import {formatOrderNumber} from '../../rules/order-numbers';
import type {Counter} from './record-store';
import type {Workspace} from './workspace';

const LOOK_AHEAD = 20;

interface Series {
  counter: Counter;
  entity: 'orders' | 'customers';
  key: 'numberKey' | 'accountKey';
  format: (serial: number) => string;
}

/** Passes over codes that a person or an import has already given to a record. */
async function nextFreeCode(
  workspace: Workspace,
  {counter, entity, key, format}: Series,
): Promise<string> {
  for (;;) {
    const serial = await workspace.nextSerial(counter);
    const codeOf = (ahead: number): string => codeKey(format(serial + ahead));
    // Asking for a block at a time makes a few queries serve a long push.
    if (serial % LOOK_AHEAD === 0) {
      await workspace.find(
        entity,
        key,
        Array.from({length: LOOK_AHEAD}, (_, ahead) => codeOf(ahead)),
      );
    }
    const holders = await workspace.find(entity, key, [codeOf(0)]);
    if (holders.length === 0) {
      return format(serial);
    }
  }
}

export async function nextOrderNumber(
  workspace: Workspace,
  type: OrderType,
): Promise<string> {
  const company = await workspace.company();
  return nextFreeCode(workspace, {
    counter: type,
    entity: 'orders',
    key: 'numberKey',
    format: serial => formatOrderNumber(company, type, serial),
  });
}

export const nextAccountNumber = (workspace: Workspace): Promise<string> =>
  nextFreeCode(workspace, {
    counter: 'account',
    entity: 'customers',
    key: 'accountKey',
    format: serial => `C-${String(serial).padStart(5, '0')}`,
  });
