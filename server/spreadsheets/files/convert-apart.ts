import {fork} from 'node:child_process';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {getHeapStatistics} from 'node:v8';
import {Semaphore} from 'async-mutex';
import {Refusal} from '../../refusal';
import type {Conversion, Piece} from './conversions';
import {tooLarge} from './grid';
import type {ConverterMessage} from './sheet-converter';

const HEAP_MB = 1536;
const TIMEOUT_MS = 5 * 60_000;

// The converter lies beside this file, both as source and in a build.
const {dir, ext} = path.parse(fileURLToPath(import.meta.url));
const CONVERTER = path.join(dir, `sheet-converter${ext}`);
const LOADER = ext === '.ts' ? ['--import', 'tsx'] : [];

const converters = new Semaphore(2);

const tooManyCells = (): Refusal =>
  tooLarge('has more cells than can be held at once');

/** On a small machine, a file within every limit can still be more than the server holds. */
function isHeapNearlyFull(): boolean {
  const heap = getHeapStatistics();
  return heap.used_heap_size > 0.75 * heap.heap_size_limit;
}

/**
 * Converts in a process of its own. The libraries work in one go, which would
 * stall every rep's sync, and a small workbook can ask for any amount of memory.
 */
export const convertApart = (
  conversion: Conversion,
  signal?: AbortSignal,
): Promise<Piece[]> =>
  converters.runExclusive(() => {
    signal?.throwIfAborted();
    const converter = fork(CONVERTER, {
      execArgv: [...LOADER, `--max-old-space-size=${HEAP_MB}`],
      serialization: 'advanced',
      timeout: TIMEOUT_MS,
      signal,
    });
    const pieces: Piece[] = [];
    return new Promise<Piece[]>((resolve, reject) => {
      converter.on('message', (message: ConverterMessage) => {
        if ('piece' in message) {
          pieces.push(message.piece);
          if (message.piece.grid && isHeapNearlyFull()) {
            reject(tooManyCells());
          }
        } else if ('refusal' in message) {
          const {refusal} = message;
          reject(new Refusal(refusal.status, refusal.code, refusal.message));
        } else {
          resolve(pieces);
        }
      });
      converter
        .on('error', reject)
        .on('exit', status =>
          reject(
            status === null
              ? tooManyCells()
              : new Error(`The sheet converter ended with status ${status}`),
          ),
        );
      converter.send(conversion);
    }).finally(() => converter.kill());
  });
