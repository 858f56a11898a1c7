import type {
  ExportBatch,
  HandOver,
  ImportEvent,
  ImportOptions,
  OrderFilter,
  SheetFormat,
  SheetKind,
} from '../../models/spreadsheets';
import type {AppThunk} from '../../store';
import type {MadeFile, PickedFile} from '../device/exchange';
import {serverApi} from '.';
import {uploadFile} from './upload.service';

const EXPORT_TIMEOUT_MS = 10 * 60_000;

export interface SheetUpload {
  kind: SheetKind;
  file: PickedFile;
  options: ImportOptions;
  isDryRun: boolean;
  signal: AbortSignal;
  onSent: (share: number) => void;
  onEvent: (event: ImportEvent) => void;
}

/** Sends a file, and passes on each step that the server reports. */
export const sendSheet =
  ({
    kind,
    file,
    options,
    isDryRun,
    signal,
    onSent,
    onEvent,
  }: SheetUpload): AppThunk<Promise<void>> =>
  async dispatch => {
    let readUpTo = 0;
    function readLines(soFar: string): void {
      const end = soFar.lastIndexOf('\n') + 1;
      const lines = soFar.slice(readUpTo, end).split('\n');
      readUpTo = end;
      // A proxy's error page also comes this way, before it is known not to be ours.
      lines
        .filter(line => line && soFar.startsWith('{"'))
        .forEach(line => onEvent(JSON.parse(line)));
    }
    const fields = Object.entries({
      ...options,
      columns: JSON.stringify(options.columns),
    });
    readLines(
      await dispatch(
        uploadFile({
          path: `/imports/${kind}?progress=true&dryRun=${isDryRun}`,
          file,
          fields: Object.fromEntries(fields.filter(([, value]) => value)),
          signal,
          onProgress: onSent,
          onReplyText: readLines,
        }),
      ),
    );
  };

export interface SheetRequest {
  path: string;
  /** Without its extension. */
  name: string;
  format: SheetFormat;
  filter?: OrderFilter;
}

export const fetchSheet =
  ({path, name, format, filter}: SheetRequest): AppThunk<Promise<MadeFile>> =>
  (_dispatch, _getState, {http}) => {
    const query = Object.entries({format, ...filter})
      .flatMap(([key, value]) => (value ? [`${key}=${value}`] : []))
      .join('&');
    return http.request(
      {path: `${path}?${query}`, timeoutMs: EXPORT_TIMEOUT_MS},
      async response => ({
        name: `${name}.${format}`,
        type: response.headers.get('content-type')?.split(';')[0] ?? '',
        bytes: new Uint8Array(await response.arrayBuffer()),
      }),
    );
  };

export const {useHandOverQuery, useCreateBatchMutation} = serverApi
  .enhanceEndpoints({addTagTypes: ['handOver']})
  .injectEndpoints({
    endpoints: build => ({
      handOver: build.query<HandOver, void>({
        query: () => ({path: '/export-batches'}),
        providesTags: ['handOver'],
      }),
      createBatch: build.mutation<ExportBatch, {id: string}>({
        query: body => ({path: '/export-batches', method: 'POST', body}),
        invalidatesTags: ['handOver'],
      }),
    }),
  });
