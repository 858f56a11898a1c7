import {readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import type {Media} from '../../models/media';
import type {Answer, ApiClient} from './api-client';

/** Five seconds, in a format that every Chromium plays. */
export const SAMPLE_VIDEO = path.join(__dirname, '../demo/teapot.webm');

/** One colour, to be written in any format. */
export const plainImage = (
  background: string = 'teal',
  width: number = 800,
  height: number = 600,
): Sharp => sharp({create: {width, height, channels: 4, background}});

export function postMedia(
  client: ApiClient,
  bytes: Uint8Array,
  query: string = '',
): Promise<Answer<Media>> {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return client.call('POST', `/media${query}`, form);
}

/** As a manager: uploads a plain picture, and resolves to its address. */
export const addPicture = async (
  manager: ApiClient,
  image: Sharp = plainImage(),
): Promise<string> =>
  (await postMedia(manager, await image.jpeg().toBuffer())).body.url;

export const addVideo = async (manager: ApiClient): Promise<string> =>
  (await postMedia(manager, await readFile(SAMPLE_VIDEO))).body.url;
