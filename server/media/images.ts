import {copyFile, writeFile} from 'node:fs/promises';
import {Semaphore} from 'async-mutex';
import sharp, {type Metadata, type Raw, type Sharp} from 'sharp';
import {LIMITS} from '../../models/limits';
import {type Dimensions, PICTURE_SIDES} from '../../models/media';
import type {Version, VersionTypes} from './media-folder';
import {cutShort, tooManyPixels} from './refusals';

export interface Pixels {
  data: Uint8Array;
  raw: Raw;
}

/** A file's path, its bytes, or plain pixels. */
export type ImageInput = string | Buffer | Pixels;

const SHOWN_BY_BROWSERS = ['jpeg', 'png', 'webp', 'gif'];
const LONGEST_JPEG_SIDE = 65_500;

// A large photograph takes hundreds of megabytes to turn, so they wait in line.
const turns = new Semaphore(2);

// No image is read twice, and a cached one would keep its upload's file open.
sharp.cache(false);

const isPixels = (input: ImageInput): input is Pixels =>
  typeof input !== 'string' && 'raw' in input;

const open = (input: ImageInput): Sharp =>
  isPixels(input)
    ? sharp(input.data, {raw: input.raw})
    : sharp(input, {
        autoOrient: true,
        failOn: 'truncated',
        limitInputPixels: false,
      });

const within = (image: Sharp, side: number): Sharp =>
  image.resize(side, side, {fit: 'inside', withoutEnlargement: true});

function refuseAsDamaged(): never {
  throw cutShort('image');
}

/** Upright already, and with nowhere to hold a location. */
const isFitToKeep = (facts: Metadata): boolean =>
  SHOWN_BY_BROWSERS.includes(facts.format) &&
  !(facts.exif ?? facts.xmp ?? facts.iptc ?? facts.comments);

async function decodeForDisplay(input: ImageInput): Promise<Pixels> {
  const {data, info} = await within(open(input), PICTURE_SIDES.display)
    .raw()
    .toBuffer({resolveWithObject: true})
    .catch(refuseAsDamaged);
  const {width, height, channels} = info;
  return {data, raw: {width, height, channels}};
}

/** Writes an image at its three sizes, upright and without its metadata. */
export const writeImage = (
  input: ImageInput,
  pathOf: (version: Version) => string,
): Promise<Dimensions & {types: VersionTypes}> =>
  turns.runExclusive(async () => {
    const facts = await open(input).metadata().catch(refuseAsDamaged);
    if (facts.width * facts.height > LIMITS.imageMegapixels * 1e6) {
      throw tooManyPixels(facts);
    }
    const pixels = await decodeForDisplay(input);
    const isOpaque = !facts.hasAlpha || (await open(pixels).stats()).isOpaque;

    const write = async (version: Version, image: Sharp): Promise<string> =>
      `image/${(await image.toFile(pathOf(version))).format}`;

    async function writeFull(): Promise<string> {
      if (isPixels(input) || !isFitToKeep(facts)) {
        const full = within(open(input), LONGEST_JPEG_SIDE);
        return write('full', isOpaque ? full.jpeg({quality: 92}) : full.png());
      }
      await (typeof input === 'string'
        ? copyFile(input, pathOf('full'))
        : writeFile(pathOf('full'), input));
      return `image/${facts.format}`;
    }

    const display = open(pixels);
    const thumb = within(open(pixels), PICTURE_SIDES.thumb);
    const types = {
      full: await writeFull(),
      display: await write(
        'display',
        display.toFormat(isOpaque ? 'jpeg' : 'webp', {quality: 85}),
      ),
      // Always one of the two formats that a PDF can hold.
      thumb: await write(
        'thumb',
        isOpaque ? thumb.jpeg({quality: 80}) : thumb.png({effort: 3}),
      ),
    };
    return {...facts.autoOrient, types};
  });
