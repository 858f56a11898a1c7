import path from 'node:path';
import send from '@fastify/send';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {PictureSize} from '../../models/media';
import {notFound, Refusal} from '../refusal';
import type {Services} from '../services';
import {findMediaFile} from './media.service';

// An id never names other content. A shared cache would hand it to strangers.
const FOR_GOOD = 'private, max-age=31536000, immutable';

export const noSuchMedia = (): Refusal => notFound('There is no such file.');

/** Answers with a stored file, or the range of it that was asked for. */
export async function sendMedia(
  services: Services,
  request: FastifyRequest,
  reply: FastifyReply,
  id: string,
  size?: PictureSize,
): Promise<FastifyReply> {
  const file = await findMediaFile(services, id, size);
  if (!file) {
    throw noSuchMedia();
  }
  const {dir: root, base} = path.parse(file.path);
  const sent = await send(request.raw, base, {
    root,
    contentType: false,
    cacheControl: false,
  });
  if (sent.statusCode === 404) {
    throw noSuchMedia();
  }
  if (sent.statusCode === 416) {
    reply.header('content-range', sent.headers['Content-Range']);
    throw new Refusal(416, 'invalid', 'The range is outside the file.');
  }
  if (sent.type === 'error') {
    throw sent.metadata.error;
  }
  return reply
    .status(sent.statusCode)
    .headers({...sent.headers, 'cache-control': FOR_GOOD})
    .type(file.type)
    .send(sent.stream);
}
