import {byEntity, ENTITIES} from '../../models/entities';
import {LIMITS} from '../../models/limits';
import type {Delta, PullReply, PushReply, Result} from '../../models/sync';
import type {Role, SignInReply, User} from '../../models/user';

export const TEST_MANAGER = {
  email: 'manager@example.com',
  name: 'Morgan Manager',
};
export const TEST_PASSWORD = 'correct horse battery';

export interface Answer<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** A server to call: over HTTP, or through a stand-in for `fetch`. */
export interface Endpoint {
  url: string;
  fetch: typeof fetch;
}

export async function call<Body = unknown>(
  endpoint: Endpoint,
  method: string,
  path: string,
  {body, token}: {body?: unknown; token?: string} = {},
): Promise<Answer<Body>> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await endpoint.fetch(endpoint.url + path, {
    method,
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(isJson && {'content-type': 'application/json'}),
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const {status, headers} = response;
  const hasJson = headers.get('content-type')?.includes('json');
  return {
    status,
    headers,
    body: await (hasJson ? response.json() : response.text()),
  };
}

function bodyOf<Body>({status, body}: Answer<Body>): Body {
  if (status >= 400) {
    throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** The HTTP API as one signed-in user. */
export class ApiClient {
  constructor(
    readonly endpoint: Endpoint,
    readonly token: string,
    readonly user: User,
  ) {}

  static async signIn(
    endpoint: Endpoint,
    email: string,
    password: string = TEST_PASSWORD,
  ): Promise<ApiClient> {
    const {token, user} = bodyOf(
      await call<SignInReply>(endpoint, 'POST', '/auth/sign-in', {
        body: {email, password},
      }),
    );
    return new ApiClient(endpoint, token, user);
  }

  call<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Answer<Body>> {
    return call<Body>(this.endpoint, method, path, {body, token: this.token});
  }

  /** As a manager: adds a user named `name`, and signs them in. */
  async addUser(name: string, role: Role = 'rep'): Promise<ApiClient> {
    const email = `${name.toLowerCase().replace(/\W+/g, '.')}@example.com`;
    bodyOf(
      await this.call('POST', '/users', {
        email,
        name,
        role,
        password: TEST_PASSWORD,
      }),
    );
    return ApiClient.signIn(this.endpoint, email);
  }

  async push(...changes: unknown[]): Promise<Result[]> {
    return bodyOf(await this.call<PushReply>('POST', '/sync/push', {changes}))
      .results;
  }

  /** Pushes any number of changes, all of which have to be accepted. */
  async store(changes: readonly unknown[]): Promise<void> {
    for (let at = 0; at < changes.length; at += LIMITS.changesPerPush) {
      const results = await this.push(
        ...changes.slice(at, at + LIMITS.changesPerPush),
      );
      const refused = results.find(result => result.status === 'rejected');
      if (refused) {
        throw new Error(`A change was refused: ${refused.reason.message}`);
      }
    }
  }

  /** Every page since a cursor, as one. */
  async pull(since: string = ''): Promise<Delta & {next: string}> {
    const pages: PullReply[] = [];
    let next = since;
    do {
      pages.push(
        bodyOf(await this.call<PullReply>('GET', `/sync/pull?since=${next}`)),
      );
      next = pages.at(-1)?.next ?? next;
    } while (pages.at(-1)?.hasMore);
    const changes = Object.fromEntries(
      ENTITIES.map(entity => [
        entity,
        pages.flatMap<unknown>(page => page.changes[entity]),
      ]),
    ) as Delta['changes'];
    const removed = byEntity(entity =>
      pages.flatMap(page => page.removed[entity]),
    );
    return {changes, removed, next};
  }
}
