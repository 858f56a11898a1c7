import {randomUUID} from 'node:crypto';
import {mkdir, readdir, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import type {PictureSize} from '../../models/media';
import {DAY_MS} from '../../rules/calendar';
import type {Settings} from '../settings';

export type Version = 'full' | PictureSize;

/** The content type of each version that a file has. */
export type VersionTypes = {full: string} & Partial<Record<Version, string>>;

const VERSIONS: Version[] = ['full', 'display', 'thumb'];

/** In 256 folders, so that none grows too long to list. */
export const pathOfVersion = (
  {MEDIA_DIR}: Pick<Settings, 'MEDIA_DIR'>,
  id: string,
  version: Version,
): string => path.join(MEDIA_DIR, id.slice(0, 2), `${id}.${version}`);

export async function removeVersions(
  settings: Settings,
  id: string,
): Promise<void> {
  for (const version of VERSIONS) {
    await rm(pathOfVersion(settings, id, version), {force: true});
  }
}

/** A place for an upload until it has been checked. Clears away what a killed server left there. */
export async function incomingPath({MEDIA_DIR}: Settings): Promise<string> {
  const folder = path.join(MEDIA_DIR, 'incoming');
  await mkdir(folder, {recursive: true});
  await Promise.allSettled(
    (await readdir(folder)).map(async name => {
      const file = path.join(folder, name);
      if (Date.now() - (await stat(file)).mtimeMs > DAY_MS) {
        await rm(file);
      }
    }),
  );
  return path.join(folder, randomUUID());
}
