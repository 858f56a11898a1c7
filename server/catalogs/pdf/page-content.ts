import type {Box} from '../../../rules/boxes';

export interface Letter {
  text: string;
  box: Box;
  /** The file has no space before it, but PDFium took it to start a word or a line. */
  startsRun: boolean;
}

/** What is printed on a page, in the pixels of its image. */
export interface PageContent {
  width: number;
  height: number;
  letters: Letter[];
  images: Box[];
  /** Frames, tiles and the parts of drawings. */
  shapes: Box[];
}

export interface DrawnPage extends PageContent {
  jpeg: Buffer;
}

export type Opening = {pageCount: number} | {problem: 'encrypted' | 'broken'};
