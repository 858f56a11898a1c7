import type {RecordReader} from '../records/record-store';
import {conflict} from '../refusal';

/** The database's epoch. A caller who knew another has a cursor, and a book, that no longer hold. */
export async function checkEpoch(
  reader: RecordReader,
  known: string | undefined,
): Promise<string> {
  const epoch = await reader.epoch();
  if (known && known !== epoch) {
    throw conflict('epochChanged', 'The server was restored from a backup.');
  }
  return epoch;
}
