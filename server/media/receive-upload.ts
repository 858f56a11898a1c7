import {createWriteStream} from 'node:fs';
import {rm} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import type {FastifyRequest} from 'fastify';
import {LIMITS} from '../../models/limits';
import {type Media, type MediaKind, mediaKindSchema} from '../../models/media';
import {MEGABYTE} from '../../rules/media';
import {invalid, Refusal} from '../refusal';
import type {Services} from '../services';
import {incomingPath} from './media-folder';
import {storeUpload} from './media.service';
import {cutShort, tooLarge} from './refusals';

const MOST_BYTES = LIMITS.uploadMegabytes * MEGABYTE;

async function streamToDisk(
  request: FastifyRequest,
  file: string,
): Promise<void> {
  const part = await request.file({limits: {fileSize: MOST_BYTES}});
  if (!part) {
    throw invalid('Send the file as the multipart field "file".');
  }
  await pipeline(part.file, createWriteStream(file, {flush: true}));
  if (part.file.truncated) {
    throw tooLarge();
  }
}

/** A fault of the disk names its system call. Any other is in what was sent. */
function blameSender(error: Error): never {
  throw error instanceof Refusal || 'syscall' in error ? error : cutShort();
}

/** Stores the file of a multipart request, without ever holding it in memory. */
export async function receiveUpload(
  services: Services,
  request: FastifyRequest,
  kind?: MediaKind,
): Promise<Media> {
  if (!request.isMultipart()) {
    throw invalid('Send the file as multipart/form-data.');
  }
  if (Number(request.headers['content-length']) > MOST_BYTES + MEGABYTE) {
    throw tooLarge(kind);
  }
  const file = await incomingPath(services.settings);
  try {
    await streamToDisk(request, file).catch(blameSender);
    const wanted = kind ? [kind] : mediaKindSchema.options;
    return await storeUpload(services, file, wanted);
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code === 'ENOSPC'
      ? new Refusal(507, 'serverFull', 'The server has no room for this file.')
      : error;
  } finally {
    await rm(file, {force: true});
  }
}
