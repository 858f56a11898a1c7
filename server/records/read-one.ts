import {type Company, COMPANY_ID, UNNAMED_COMPANY} from '../../models/company';
import type {Entity, RecordOf} from '../../models/entities';
import {distinct} from '../../rules/collections';
import type {RecordReader} from './record-store';

type Reader = Pick<RecordReader, 'get'>;

export const readOne = async <E extends Entity>(
  reader: Reader,
  entity: E,
  id: string | undefined,
): Promise<RecordOf<E> | undefined> =>
  (await reader.get(entity, distinct([id])))[0];

export const readCompany = async (reader: Reader): Promise<Company> =>
  (await readOne(reader, 'company', COMPANY_ID)) ?? UNNAMED_COMPANY;
