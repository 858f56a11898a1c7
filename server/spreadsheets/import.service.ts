import type {
  FullReport,
  ImportEvent,
  ImportOptions,
  SheetKind,
} from '../../models/spreadsheets';
import type {User} from '../../models/user';
import {codeKey} from '../../rules/codes';
import {Workspace, writeRecords} from '../records/workspace';
import {Refusal} from '../refusal';
import type {CoreServices} from '../services';
import {readSheetFile} from './files/sheet-file';
import {customerImporter} from './importers/customers';
import {
  type Group,
  type ImportBatch,
  type Importer,
  isSound,
  skip,
} from './importers/importer';
import {orderImporter} from './importers/orders';
import {priceImporter} from './importers/prices';
import {productImporter} from './importers/products';
import {stockImporter} from './importers/stock';
import {forEachInTurns} from './in-turns';
import {findConventions} from './reading/conventions';
import {type Row, rowReader} from './reading/read-rows';
import {findRecordRows} from './reading/record-rows';
import {checkColumns, findTable, layoutOf} from './reading/table';
import {Tally} from './tally';

const IMPORTERS: Record<SheetKind, Importer> = {
  products: productImporter,
  prices: priceImporter,
  stock: stockImporter,
  customers: customerImporter,
  orders: orderImporter,
};

/** Writers take turns, so this is about as long as a rep's order waits. */
const ROWS_PER_BATCH = 500;

export interface ImportRequest {
  kind: SheetKind;
  bytes: Buffer;
  options: ImportOptions;
  manager: User;
  isDryRun: boolean;
  onEvent?: (event: ImportEvent) => void;
  /** Stops the import after the batch that it is storing. */
  signal?: AbortSignal;
}

/** The work of `writeRecords`, with nothing stored at its end. */
const rehearse: typeof writeRecords = ({records, clock}, work) =>
  records.write(transaction => work(new Workspace(transaction, clock())));

/** The rows of one record stay in one batch, wherever in the file they stand. */
async function intoBatches(
  {groupedBy}: Importer,
  rows: readonly Row[],
): Promise<Group[][]> {
  const groups = new Map<string, Group>();
  await forEachInTurns(rows, row => {
    const key = codeKey(groupedBy.map(column => row.values[column]).join('\0'));
    if (!groups.get(key)?.push(row)) {
      groups.set(key, [row]);
    }
  });
  const batches: Group[][] = [];
  let room = 0;
  for (const group of groups.values()) {
    if (room <= 0) {
      batches.push([]);
      room = ROWS_PER_BATCH;
    }
    batches.at(-1)?.push(group);
    room -= group.length;
  }
  return batches;
}

async function storeBatch(
  importer: Importer,
  groups: readonly Group[],
  batch: Omit<ImportBatch, 'rows'>,
): Promise<void> {
  const usable = groups.filter(group => group.some(isSound));
  const store = await importer.open({...batch, rows: usable.flat()});
  for (const group of usable) {
    const problem = await store(group).catch((error: unknown) => {
      if (error instanceof Refusal) {
        return error.message;
      }
      throw error;
    });
    if (problem) {
      skip(group, problem);
    }
  }
}

/** Reads the whole file first, so that one which is refused stores nothing. */
export async function importFile(
  services: CoreServices,
  {kind, bytes, options, manager, isDryRun, onEvent, signal}: ImportRequest,
): Promise<FullReport> {
  const importer = IMPORTERS[kind];
  const file = await readSheetFile(bytes, signal);
  const table = findTable(kind, file, options);
  onEvent?.({layout: layoutOf(file, table)});
  checkColumns(kind, table);

  const found = await findRecordRows(kind, table);
  const conventions = await findConventions(found.rows, table.matches, {
    ...options,
    delimiter: file.delimiter,
  });
  const read = rowReader(table, conventions, importer.filled);
  const rows: Row[] = [];
  await forEachInTurns(found.rows, row => rows.push(read(row)));
  await importer.checkFile?.(rows);

  const tally = new Tally();
  const columns = new Set(table.matches.keys());
  let done = 0;
  for (const groups of await intoBatches(importer, rows)) {
    signal?.throwIfAborted();
    await (isDryRun ? rehearse : writeRecords)(services, workspace =>
      storeBatch(importer, groups, {
        workspace,
        columns,
        options,
        manager,
        tally,
      }),
    );
    done += groups.flat().length;
    onEvent?.({progress: {done, total: rows.length}});
  }
  return tally.report(rows, found.passedOver);
}
