import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {PDF_LIMITS} from '../../../models/pdf-pages';
import {Refusal} from '../../refusal';
import type {DrawnPage, Opening} from './page-content';

// The entry is TypeScript beside this source, and JavaScript beside the built server.
const EXTENSION = path.extname(import.meta.url);
const ENTRY = new URL(`./pdf-process${EXTENSION}`, import.meta.url);

export interface PdfReader {
  pageCount: number;
  /** One at a time. */
  drawPage: (index: number) => Promise<DrawnPage>;
}

const unreadable = (what: string): Refusal =>
  new Refusal(
    422,
    'unreadablePdf',
    `${what} is damaged or too complex to read. Export the PDF again, or add its pages as images.`,
  );

const encrypted = (): Refusal =>
  new Refusal(
    422,
    'encryptedPdf',
    'This PDF needs a password. Save a copy without one, and add that.',
  );

/**
 * Reads a PDF in a process of its own. Drawing holds up no request, a file
 * that hangs or crashes PDFium costs only that process, and its memory is
 * given back at the end.
 */
export async function withPdf<Value>(
  file: string,
  work: (reader: PdfReader) => Promise<Value>,
): Promise<Value> {
  const child = fork(ENTRY, [file], {
    execArgv: EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
  });
  const ended = new AbortController();
  child.on('exit', () => ended.abort()).on('error', () => ended.abort());
  const stop = (): unknown => child.kill('SIGKILL');

  async function answerAbout<Answer>(what: string): Promise<Answer> {
    const timer = setTimeout(stop, PDF_LIMITS.secondsPerPage * 1000);
    try {
      const [answer] = await once(child, 'message', {signal: ended.signal});
      return answer;
    } catch {
      throw unreadable(what);
    } finally {
      clearTimeout(timer);
    }
  }

  try {
    const opening = await answerAbout<Opening>('This PDF');
    if ('problem' in opening) {
      throw opening.problem === 'encrypted'
        ? encrypted()
        : unreadable('This PDF');
    }
    return await work({
      pageCount: opening.pageCount,
      drawPage(index) {
        child.send(index);
        return answerAbout(`Page ${index + 1}`);
      },
    });
  } finally {
    stop();
  }
}
