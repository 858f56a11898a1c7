import {LIMITS} from '../models/limits';
import type {MediaKind, PictureSize} from '../models/media';

export const MEGABYTE = 1024 * 1024;

const OUR_MEDIA = /^\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/** A record can hold any text as an address. Only one of our own is ever fetched. */
export const mediaIdOf = (url: string | undefined): string | undefined =>
  OUR_MEDIA.exec(url ?? '')?.[1];

export const mediaPath = (id: string, size?: PictureSize): string =>
  size ? `/media/${id}?size=${size}` : `/media/${id}`;

export const megabytesAllowed = (kind: MediaKind): number =>
  kind === 'image' ? LIMITS.imageMegabytes : LIMITS.uploadMegabytes;
