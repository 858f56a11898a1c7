import type {FontFile} from '../../documents/stationery';
import type {MadeFile} from './exchange';

/** What making and printing a PDF needs from a device. */
export interface Printing {
  /** One of the app's own fonts, with or without a network. */
  readFont(file: FontFile): Promise<Uint8Array>;
  /** Only on a laptop. Elsewhere Print is in the share sheet. */
  print?(file: MadeFile): Promise<void>;
}
