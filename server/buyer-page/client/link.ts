import type {ErrorReply} from '../../../models/api';
import type {PictureSize} from '../../../models/media';
import type {Offer} from '../../../models/offer';
import type {BuyerReceipt, BuyerRequest} from '../../../models/share';
import {mediaPath} from '../../../rules/media';

const TIMEOUT_MS = 30_000;

/** Our server said no. Any other error means that it was not reached. */
export class Refused extends Error {
  readonly code: string;

  constructor({error}: ErrorReply) {
    super(error.message);
    this.code = error.code;
  }
}

async function call<Reply>(path: string, init?: RequestInit): Promise<Reply> {
  const attempt = new AbortController();
  setTimeout(() => attempt.abort(), TIMEOUT_MS);
  const {signal} = attempt;
  const response = await fetch(location.pathname + path, {...init, signal});
  const body: unknown = await response.json();
  if (!response.ok) {
    throw new Refused(body as ErrorReply);
  }
  return body as Reply;
}

export const fetchOffer = (): Promise<Offer> => call('/offer');

export const sendRequest = (request: BuyerRequest): Promise<BuyerReceipt> =>
  call('/submit', {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(request),
  });

export const mediaAddress = (id: string, size?: PictureSize): string =>
  location.pathname + mediaPath(id, size);
