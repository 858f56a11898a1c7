import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import {id} from '../../models/fields';
import {
  credentialsSchema,
  newUserSchema,
  passwordChangeSchema,
  passwordResetSchema,
  type SignInReply,
  signInReplySchema,
  userSchema,
} from '../../models/user';
import {bearerToken} from '../http/access';
import type {HttpServer} from '../http/http-server';
import {clearMediaCookie, setMediaCookie} from '../http/media-cookie';
import type {CoreServices} from '../services';
import {signIn, signOut} from './sessions.service';
import {changeOwnPassword, createUser, setPassword} from './users.service';

function withCookie(reply: FastifyReply, session: SignInReply): SignInReply {
  setMediaCookie(reply, session.token);
  return session;
}

export function accountRoutes(
  server: HttpServer,
  services: CoreServices,
): void {
  server.post(
    '/auth/sign-in',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Starts a session, good for 90 days from its last use',
        body: credentialsSchema,
        response: {200: signInReplySchema},
      },
    },
    async ({body, ip}, reply) =>
      withCookie(reply, await signIn(services, {...body, from: ip})),
  );

  server.post(
    '/auth/sign-out',
    {config: {access: 'user'}, schema: {summary: 'Ends this session'}},
    async (request, reply) => {
      await signOut(services, bearerToken(request));
      clearMediaCookie(reply);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/password',
    {
      config: {access: 'user'},
      schema: {
        summary:
          'Changes your password, and replaces all your sessions with a new one',
        body: passwordChangeSchema,
        response: {200: signInReplySchema},
      },
    },
    async (request, reply) =>
      withCookie(
        reply,
        await changeOwnPassword(services, request.user, request.body),
      ),
  );

  server.post(
    '/users',
    {
      config: {access: 'manager'},
      schema: {
        summary: 'Adds a rep or a manager',
        body: newUserSchema,
        response: {201: userSchema},
      },
    },
    async (request, reply) =>
      reply.status(201).send(await createUser(services, request.body)),
  );

  server.post(
    '/users/:id/password',
    {
      config: {access: 'manager'},
      schema: {
        summary: 'Gives a user a new password and ends their sessions',
        params: z.object({id}),
        body: passwordResetSchema,
      },
    },
    async (request, reply) => {
      await setPassword(services, request.params.id, request.body.password);
      return reply.status(204).send();
    },
  );
}
