import {LIMITS} from '../../models/limits';
import type {Dimensions, MediaKind} from '../../models/media';
import {megabytesAllowed} from '../../rules/media';
import {Refusal} from '../refusal';

const NOUNS: Record<MediaKind, string> = {
  image: 'image',
  video: 'video',
  pdf: 'PDF',
};

const FORMATS: Record<MediaKind, string> = {
  image: 'an image (JPEG, PNG, WebP, GIF, AVIF or TIFF)',
  video: 'a video (MP4, MOV or WebM)',
  pdf: 'a PDF',
};

export const tooLarge = (kind?: MediaKind): Refusal =>
  new Refusal(
    413,
    'tooLarge',
    kind
      ? `This ${NOUNS[kind]} is too large. The limit is ${megabytesAllowed(kind)} MB.`
      : `This file is too large. The limit is ${LIMITS.imageMegabytes} MB for an image, and ${LIMITS.uploadMegabytes} MB for a video or PDF.`,
  );

export const tooManyPixels = ({width, height}: Dimensions): Refusal =>
  new Refusal(
    413,
    'tooManyPixels',
    `This image is too large: ${width} × ${height} pixels. The limit is ${LIMITS.imageMegapixels} megapixels.`,
  );

export const cutShort = (kind?: MediaKind): Refusal =>
  new Refusal(
    400,
    'cutShort',
    `This ${kind ? NOUNS[kind] : 'file'} is cut short or damaged. Copy or save it again, then upload that.`,
  );

export function wrongKind(
  extension: string | undefined,
  wanted: readonly MediaKind[],
): Refusal {
  const found = extension ? ` It is a .${extension} file.` : '';
  const formats = wanted.map(kind => FORMATS[kind]).join(' or ');
  return new Refusal(415, 'wrongKind', `This is not ${formats}.${found}`);
}
