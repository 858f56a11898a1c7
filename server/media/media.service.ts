import {randomUUID} from 'node:crypto';
import {mkdir, readFile, rename} from 'node:fs/promises';
import path from 'node:path';
import {sql} from 'kysely';
import type {
  Dimensions,
  Media,
  MediaKind,
  PictureSize,
} from '../../models/media';
import {mediaIdOf, mediaPath} from '../../rules/media';
import type {Services} from '../services';
import {type ImageInput, writeImage} from './images';
import {inspectFile} from './inspect-file';
import {
  pathOfVersion,
  removeVersions,
  type Version,
  type VersionTypes,
} from './media-folder';

export interface MediaFile {
  path: string;
  type: string;
  kind: MediaKind;
}

/** The row comes last, so an id is known only once its files are whole. */
async function addMedia<Written extends {types: VersionTypes}>(
  {database, settings, clock}: Services,
  kind: MediaKind,
  write: (pathOf: (version: Version) => string) => Promise<Written>,
): Promise<Media & Omit<Written, 'types'>> {
  const id = randomUUID();
  const pathOf = (version: Version): string =>
    pathOfVersion(settings, id, version);
  await mkdir(path.dirname(pathOf('full')), {recursive: true});
  try {
    const {types, ...facts} = await write(pathOf);
    await sql`
      insert into media (id, created_at, kind, types)
      values (${id}, ${clock()}, ${kind}, ${JSON.stringify(types)})
    `.execute(database);
    return {id, url: mediaPath(id), kind, ...facts};
  } catch (error) {
    await removeVersions(settings, id);
    throw error;
  }
}

export const storeImage = (
  services: Services,
  input: ImageInput,
): Promise<Media & Dimensions> =>
  addMedia(services, 'image', pathOf => writeImage(input, pathOf));

/** Stores a file from the incoming folder as what it really is, if that is one of the wanted kinds. */
export async function storeUpload(
  services: Services,
  file: string,
  wanted: readonly MediaKind[],
): Promise<Media> {
  const {kind, type} = await inspectFile(file, wanted);
  return kind === 'image'
    ? storeImage(services, file)
    : addMedia(services, kind, async pathOf => {
        await rename(file, pathOf('full'));
        return {types: {full: type}};
      });
}

export async function findMediaFile(
  {database, settings}: Services,
  id: string,
  size?: PictureSize,
): Promise<MediaFile | undefined> {
  if (!mediaIdOf(mediaPath(id))) {
    return undefined;
  }
  const version = size ?? 'full';
  const {rows} = await sql<Omit<MediaFile, 'path'>>`
    select kind, types ->> ${version} as type
    from media where id = ${id} and types ? ${version}
  `.execute(database);
  return rows[0] && {...rows[0], path: pathOfVersion(settings, id, version)};
}

export async function removeMedia(
  {database, settings}: Services,
  id: string,
): Promise<void> {
  await sql`delete from media where id = ${id}`.execute(database);
  await removeVersions(settings, id);
}

/** As PNG or JPEG, for a document, which does without a logo that cannot be read. */
export async function readLogo(
  services: Services,
  url: string | undefined,
): Promise<Uint8Array | undefined> {
  const id = mediaIdOf(url);
  const file = id ? await findMediaFile(services, id, 'thumb') : undefined;
  return (
    file &&
    readFile(file.path).then(
      bytes => new Uint8Array(bytes),
      () => undefined,
    )
  );
}
