import {LIMITS} from '../../models/limits';
import {type Http, QUICK_TIMEOUT_MS} from '../services/http.service';

// Under the 1 MB that many proxies allow a request by default.
const BATCH_LETTERS = 900_000;
const SLOWEST_LETTERS_PER_MS = 15;

/** As JSON, as many of the first items as one request should carry, and at least one. */
export function takeBatch<Item>(
  items: readonly Item[],
  toWire: (item: Item) => object,
): string[] {
  const texts: string[] = [];
  let letters = 0;
  for (const item of items.slice(0, LIMITS.changesPerPush)) {
    const text = JSON.stringify(toWire(item));
    letters += text.length;
    if (letters > BATCH_LETTERS && texts.length > 0) {
      break;
    }
    texts.push(text);
  }
  return texts;
}

/** A large batch gets the time that a slow link needs. */
export const postBatch = <Reply>(
  http: Http,
  path: string,
  json: string,
): Promise<Reply> =>
  http.json({
    method: 'POST',
    path,
    body: json,
    timeoutMs: QUICK_TIMEOUT_MS + json.length / SLOWEST_LETTERS_PER_MS,
  });
