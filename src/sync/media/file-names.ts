import type {PictureSize} from '../../../models/media';
import {mediaIdOf, mediaPath} from '../../../rules/media';

/** The end of a stored file's name. A web view goes by it to know a video. */
export type Ending = PictureSize | 'mp4';

/** None for an address that is not one of our server's. */
export function fileNameOf(
  url: string | undefined,
  ending: Ending,
): string | undefined {
  const id = mediaIdOf(url);
  return id && `${id}.${ending}`;
}

export function serverPathOf(name: string): string {
  const [id, ending] = name.split('.') as [string, Ending];
  return mediaPath(id, ending === 'mp4' ? undefined : ending);
}
