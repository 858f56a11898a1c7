import {fstatSync, openSync, readFileSync, readSync} from 'node:fs';
import {createRequire} from 'node:module';
import {init, type WrappedPdfiumModule} from '@embedpdf/pdfium';

const SLOT_BYTES = 4;

type Slots = [number, number, number, number, number, number];

/** Runs a C function that answers through pointers, and returns what it wrote. */
type ReadAnswers = (call: (...pointers: Slots) => unknown) => Slots;

export interface Pdfium extends WrappedPdfiumModule {
  /** A view of PDFium's memory, good until the next call. */
  bytesAt: (pointer: number, length: number) => Uint8Array;
  floats: ReadAnswers;
  integers: ReadAnswers;
}

export async function startPdfium(): Promise<Pdfium> {
  const wasm = createRequire(import.meta.url).resolve(
    '@embedpdf/pdfium/pdfium.wasm',
  );
  const library = await init({wasmBinary: readFileSync(wasm).buffer});
  library.PDFiumExt_Init();
  const memory = library.pdfium as unknown as {HEAPU8: Uint8Array};
  const scratch = library.pdfium.wasmExports.malloc(6 * SLOT_BYTES);
  const pointers = [0, 1, 2, 3, 4, 5].map(
    slot => scratch + slot * SLOT_BYTES,
  ) as Slots;
  const bytesAt: Pdfium['bytesAt'] = (pointer, length) =>
    memory.HEAPU8.subarray(pointer, pointer + length);
  const answersOf =
    (type: 'float' | 'i32'): ReadAnswers =>
    call => {
      bytesAt(scratch, pointers.length * SLOT_BYTES).fill(0);
      call(...pointers);
      return pointers.map(at => library.pdfium.getValue(at, type)) as Slots;
    };
  return {
    ...library,
    bytesAt,
    floats: answersOf('float'),
    integers: answersOf('i32'),
  };
}

/** PDFium reads only the parts of the file that it needs, so its size costs no memory. Zero if it cannot. */
export function openDocument(pdf: Pdfium, path: string): number {
  const file = openSync(path, 'r');
  const {addFunction, setValue, wasmExports} = pdf.pdfium;
  const readBlock = addFunction(
    (_: number, position: number, pointer: number, length: number) =>
      readSync(file, pdf.bytesAt(pointer, length), {position}),
    'iiiii',
  );
  const fileAccess = wasmExports.malloc(3 * SLOT_BYTES);
  [fstatSync(file).size, readBlock, 0].forEach((field, slot) =>
    setValue(fileAccess + slot * SLOT_BYTES, field, 'i32'),
  );
  return pdf.FPDF_LoadCustomDocument(fileAccess, '');
}

/** The members of one of PDFium's lists, which counts -1 when there is none. */
export const listOf = <Item>(
  count: number,
  itemAt: (index: number) => Item,
): Item[] => Array.from({length: count}, (_, index) => itemAt(index));
