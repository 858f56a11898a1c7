import type {CookieSerializeOptions} from '@fastify/cookie';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {hashToken} from '../accounts/sessions.service';

const NAME = 'linefolio-media';

const OPTIONS: CookieSerializeOptions = {
  path: '/media',
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
};

// The longest that browsers allow. The cookie is only as good as its session.
const MAX_AGE_SECONDS = 400 * 24 * 60 * 60;

/**
 * An `<img>` or `<video>` cannot send our header. The cookie holds the token's
 * hash, so one left behind by an offline sign-out opens pictures and nothing else.
 */
export function setMediaCookie(reply: FastifyReply, token: string): void {
  reply.setCookie(NAME, hashToken(token), {
    ...OPTIONS,
    maxAge: MAX_AGE_SECONDS,
  });
}

export function clearMediaCookie(reply: FastifyReply): void {
  reply.clearCookie(NAME, OPTIONS);
}

export const tokenHashInCookie = (
  request: FastifyRequest,
): string | undefined => request.cookies[NAME]?.match(/^[\da-f]+$/)?.[0];
