import {open, stat} from 'node:fs/promises';
import {fileTypeFromFile} from 'file-type/node';
import type {MediaKind} from '../../models/media';
import {MEGABYTE, megabytesAllowed} from '../../rules/media';
import {cutShort, tooLarge, wrongKind} from './refusals';

type ReadAt = (position: number, length: number) => Promise<Buffer>;
type WholenessCheck = (read: ReadAt, size: number) => Promise<boolean>;

const MOST_BOXES_READ = 20_000;
const PDF_TAIL_BYTES = 4096;
const WEBM_SEGMENT = Buffer.from('18538067', 'hex');

/** An MP4 is a run of boxes that each state their length. `moov` is its index and `mdat` its frames. */
const isWholeMp4: WholenessCheck = async (read, size) => {
  const missing = new Set(['moov', 'mdat']);
  for (let at = 0, boxes = 0; at < size && boxes < MOST_BOXES_READ; boxes++) {
    const head = await read(at, 16);
    const name = head.toString('latin1', 4, 8);
    const stated = head.readUInt32BE();
    const length =
      stated === 1 ? Number(head.readBigUInt64BE(8)) : stated || size - at;
    if (length < 8 || at + length > size) {
      // Some phones add notes of their own after the last box.
      return missing.size === 0 && name !== 'mdat';
    }
    missing.delete(name);
    at += length;
  }
  return missing.size === 0;
};

/** A WebM states the length of its segment, or all ones if it was recorded live. */
const isWholeWebm: WholenessCheck = async (read, size) => {
  const found = (await read(0, 1024)).indexOf(WEBM_SEGMENT);
  const at = found + WEBM_SEGMENT.length;
  const field = await read(at, 8);
  const width = Math.clz32(field.readUInt8()) - 23;
  if (found < 0 || width > 8) {
    return false;
  }
  const allOnes = 2n ** BigInt(7 * width) - 1n;
  const length = BigInt(`0x${field.toString('hex', 0, width)}`) - allOnes - 1n;
  return length === allOnes || at + width + Number(length) <= size;
};

const isWholePdf: WholenessCheck = async (read, size) =>
  (await read(Math.max(size - PDF_TAIL_BYTES, 0), PDF_TAIL_BYTES)).includes(
    '%%EOF',
  );

/** An image needs no check of its own: decoding it is one. */
const FORMATS: Record<string, {kind: MediaKind; isWhole?: WholenessCheck}> = {
  jpg: {kind: 'image'},
  png: {kind: 'image'},
  apng: {kind: 'image'},
  webp: {kind: 'image'},
  gif: {kind: 'image'},
  avif: {kind: 'image'},
  tif: {kind: 'image'},
  mp4: {kind: 'video', isWhole: isWholeMp4},
  m4v: {kind: 'video', isWhole: isWholeMp4},
  mov: {kind: 'video', isWhole: isWholeMp4},
  webm: {kind: 'video', isWhole: isWholeWebm},
  pdf: {kind: 'pdf', isWhole: isWholePdf},
};

async function passes(
  check: WholenessCheck,
  file: string,
  size: number,
): Promise<boolean> {
  const handle = await open(file);
  const read: ReadAt = async (position, length) =>
    (await handle.read(Buffer.alloc(length), 0, length, position)).buffer;
  return check(read, size).finally(() => handle.close());
}

/** What a file is by its content, whatever its name. Refuses one that we do not take. */
export async function inspectFile(
  file: string,
  wanted: readonly MediaKind[],
): Promise<{kind: MediaKind; type: string}> {
  const {size} = await stat(file);
  if (size === 0) {
    throw cutShort();
  }
  const found = await fileTypeFromFile(file).catch(() => {
    throw cutShort();
  });
  const format = found && FORMATS[found.ext];
  if (!format || !wanted.includes(format.kind)) {
    throw wrongKind(found?.ext, wanted);
  }
  const {kind, isWhole} = format;
  if (size > megabytesAllowed(kind) * MEGABYTE) {
    throw tooLarge(kind);
  }
  if (isWhole && !(await passes(isWhole, file, size))) {
    throw cutShort(kind);
  }
  return {kind, type: found.mime};
}
