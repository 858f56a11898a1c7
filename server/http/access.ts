import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {User} from '../../models/user';
import {isManager} from '../../rules/access';
import {hashToken, userOfSession} from '../accounts/sessions.service';
import {forbidden, Refusal} from '../refusal';
import type {CoreServices} from '../services';
import {tokenHashInCookie} from './media-cookie';

export type Access = 'public' | 'user' | 'manager';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. One that does not say is for managers only. */
    access?: Access;
    /** Whether the media cookie will do in place of the header. */
    takesMediaCookie?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: User;
  }
}

export const bearerToken = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export const noSession = (): Refusal =>
  new Refusal(401, 'noSession', 'Sign in to continue.');

function tokenHashOf(request: FastifyRequest): string | undefined {
  const token = bearerToken(request);
  if (token) {
    return hashToken(token);
  }
  return request.routeOptions.config.takesMediaCookie
    ? tokenHashInCookie(request)
    : undefined;
}

export function guardRoutes(
  server: FastifyInstance,
  services: CoreServices,
): void {
  server.decorateRequest('user');
  // Before the body is read, so that a stranger cannot make us parse one.
  server.addHook('onRequest', async request => {
    const {access = 'manager'} = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const tokenHash = tokenHashOf(request);
    const user = tokenHash && (await userOfSession(services, tokenHash));
    if (!user) {
      throw noSession();
    }
    if (access === 'manager' && !isManager(user)) {
      throw forbidden('Only a manager can do this.');
    }
    request.user = user;
  });
}
