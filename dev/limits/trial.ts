import assert from 'node:assert/strict';
import type {ErrorReply} from '../../models/api';
import {LIMITS} from '../../models/limits';
import {SHEET_LIMITS} from '../../models/spreadsheets';
import type {Answer, ApiClient} from '../testing/api-client';
import type {SmallCompany} from '../testing/small-company';

export const HEAP_MB = 512;

export const heapCap = (
  megabytes: number = HEAP_MB,
): Record<string, string> => ({
  NODE_OPTIONS: `--max-old-space-size=${megabytes}`,
});

export const ALL_LIMITS = {...LIMITS, ...SHEET_LIMITS};

export type Office = SmallCompany & {manager: ApiClient};

/** Resolves to the server's refusal, if there is one. */
export type Attempt = () => Promise<string | undefined>;

export interface Trial {
  limit: keyof typeof ALL_LIMITS;
  /** What the limit counts here. */
  unit: string;
  prepare: (size: number, office: Office) => Attempt | Promise<Attempt>;
  /** Too slow for the test suite. */
  isHeavy?: true;
  heapMb?: number;
}

export const times = <Item>(
  length: number,
  make: (at: number) => Item,
): Item[] => Array.from({length}, (_, at) => make(at));

export function refusalOf({status, body}: Answer<unknown>): string | undefined {
  return status < 400 ? undefined : (body as ErrorReply).error.message;
}

/** Throws unless one past the limit is refused by its figure, and the limit itself is taken. */
export async function runTrial(
  {limit, unit, prepare}: Trial,
  office: Office,
): Promise<{refusedMs: number; takenMs: number}> {
  async function attempt(size: number): Promise<[string | undefined, number]> {
    const send = await prepare(size, office);
    const start = performance.now();
    return [await send(), performance.now() - start];
  }
  const most = ALL_LIMITS[limit];
  const [refusal = 'It was taken', refusedMs] = await attempt(most + 1);
  assert.match(
    refusal.replaceAll(',', ''),
    new RegExp(`\\b${most}\\b|\\b${most / 2 ** 20} MB`),
    `${most + 1} ${unit}: ${refusal}`,
  );
  const [fault, takenMs] = await attempt(most);
  assert.equal(fault, undefined, `${most} ${unit}: ${fault}`);
  return {refusedMs, takenMs};
}
