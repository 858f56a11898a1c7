import {type CatalogPage, countHotspots} from '../../../models/catalog';
import {
  PDF_LIMITS,
  type PdfPagesReply,
  type PdfPagesRequest,
} from '../../../models/pdf-pages';
import {inViewOrder} from '../../../rules/photo-names';
import type {AppThunk} from '../../../store';
import type {PickedFile} from '../../device/exchange';
import {failureOf} from '../../services/failure';
import {uploadMedia} from '../media/media.thunks';
import {editPages} from './catalogs.thunks';

/** How far adding files to a catalog has come. After a failure it goes on from here. */
export interface PageImport {
  /** The first is the one in hand. */
  files: PickedFile[];
  /** Of the file in hand, from 0 to 1: uploaded, and then for a PDF, read. */
  share: number;
  /** Once the PDF in hand is on the server. */
  mediaId?: string;
  pdfPagesAdded: number;
  pages: number;
  hotspots: number;
}

export const isPdf = ({name}: PickedFile): boolean => /\.pdf$/i.test(name);

/** A PDF's upload counts as a quarter of the work on it. */
export function shareOfFile({
  files: [file],
  mediaId,
  share,
}: PageImport): number {
  if (mediaId) {
    return (1 + 3 * share) / 4;
  }
  return file && isPdf(file) ? share / 4 : share;
}

export const newImport = (files: readonly PickedFile[]): PageImport => ({
  files: inViewOrder(files),
  share: 0,
  pdfPagesAdded: 0,
  pages: 0,
  hotspots: 0,
});

export const atNextFile = (state: PageImport): PageImport => ({
  ...state,
  files: state.files.slice(1),
  share: 0,
  mediaId: undefined,
  pdfPagesAdded: 0,
});

interface ImportRun {
  catalogId: string;
  from: PageImport;
  onProgress: (state: PageImport) => void;
  signal: AbortSignal;
}

/** Pages are saved as they arrive, so a stop or a failure loses none of them. */
export const importPages =
  ({
    catalogId,
    from,
    onProgress,
    signal,
  }: ImportRun): AppThunk<Promise<PageImport>> =>
  async (dispatch, _getState, {http}) => {
    let state = from;
    function report(change: Partial<PageImport>): void {
      state = {...state, ...change};
      onProgress(state);
    }
    const upload = {signal, onProgress: (share: number) => report({share})};

    async function append(added: CatalogPage[]): Promise<void> {
      await dispatch(editPages(catalogId, pages => [...pages, ...added]));
      report({
        pages: state.pages + added.length,
        hotspots: state.hotspots + countHotspots(added),
      });
    }

    async function addImage(file: PickedFile): Promise<void> {
      const {url, width, height} = await dispatch(
        uploadMedia({...upload, file, kind: 'image'}),
      );
      await append([{imageUrl: url, width, height, hotspots: []}]);
    }

    const readPages = (body: PdfPagesRequest): Promise<PdfPagesReply> =>
      http
        .json<PdfPagesReply>({
          path: '/catalogs/pdf-pages',
          method: 'POST',
          body,
          signal,
          timeoutMs: 3 * PDF_LIMITS.secondsPerPage * 1000,
        })
        .catch((error: unknown) => {
          if (failureOf(error).code === 'notFound') {
            report({mediaId: undefined});
          }
          throw error;
        });

    async function addPdf(file: PickedFile): Promise<void> {
      const mediaId =
        state.mediaId ??
        (await dispatch(uploadMedia({...upload, file, kind: 'pdf'}))).id;
      report({mediaId, share: 0});
      while (state.share < 1 && !signal.aborted) {
        const {pages, pageCount} = await readPages({
          mediaId,
          from: state.pdfPagesAdded,
        });
        await append(pages);
        const pdfPagesAdded = state.pdfPagesAdded + pages.length;
        report({pdfPagesAdded, share: pdfPagesAdded / pageCount});
      }
    }

    for (const file of from.files) {
      await (isPdf(file) ? addPdf(file) : addImage(file));
      if (signal.aborted) {
        break;
      }
      report(atNextFile(state));
    }
    return state;
  };
