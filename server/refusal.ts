import type {OrderProblem, Reason} from '../models/reason';

/**
 * A request or a change that the server will not take, and why. A route
 * answers it with its status; a push turns it into that change's result.
 */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly problems?: OrderProblem[],
  ) {
    super(message);
  }

  get reason(): Reason {
    return {code: this.code, message: this.message, problems: this.problems};
  }
}

export const invalid = (message: string): Refusal =>
  new Refusal(400, 'invalid', message);

export const forbidden = (message: string): Refusal =>
  new Refusal(403, 'forbidden', message);

export const notFound = (message: string): Refusal =>
  new Refusal(404, 'notFound', message);

export const conflict = (code: string, message: string): Refusal =>
  new Refusal(409, code, message);
