import type {OrderType} from '../../models/order';
import {codeKey} from '../../rules/codes';
import {formatOrderNumber} from '../../rules/order-numbers';
import type {Counter} from './record-store';
import type {Workspace} from './workspace';

const LOOK_AHEAD = 50;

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
    // Asking for a block at a time makes one query serve a long push.
    const block = Array.from(
      {length: LOOK_AHEAD - (serial % LOOK_AHEAD)},
      (_, offset) => codeKey(format(serial + offset)),
    );
    await workspace.find(entity, key, block);
    const holders = await workspace.find(entity, key, block.slice(0, 1));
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
