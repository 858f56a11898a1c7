import {LIMITS} from '../../../models/limits';
import type {Media, MediaKind} from '../../../models/media';
import {MEGABYTE, megabytesAllowed} from '../../../rules/media';
import type {AppThunk} from '../../../store';
import type {Unsubscribe} from '../../device/core-device';
import type {MediaSource, OpenFile} from '../../device/media';
import {i18n} from '../../locales';
import {RuleError} from '../../services/failure';
import {type Upload, uploadFile} from '../../services/upload.service';
import {fileNameOf, serverPathOf} from '../../sync/media/file-names';
import {selectCompany, selectRecord} from '../records/records.selectors';
import {saveRecord} from '../records/records.thunks';
import {selectMayFetchMedia} from './media.slice';

export interface MediaUpload extends Pick<
  Upload,
  'file' | 'onProgress' | 'signal'
> {
  kind: MediaKind;
}

/** Needs the network. A file that is too large is refused before any of it is sent. */
export const uploadMedia =
  ({kind, ...upload}: MediaUpload): AppThunk<Promise<Media>> =>
  async dispatch => {
    const limit = megabytesAllowed(kind);
    if ((upload.file.size ?? 0) > limit * MEGABYTE) {
      throw new RuleError(i18n.t('media.tooLarge', {limit}));
    }
    return JSON.parse(
      await dispatch(uploadFile({...upload, path: `/media?kind=${kind}`})),
    );
  };

export function withImage(urls: readonly string[], url: string): string[] {
  const limit = LIMITS.productImages;
  if (urls.length >= limit) {
    throw new RuleError(i18n.t('media.tooMany', {limit}));
  }
  return [...urls, url];
}

export const addProductImage =
  (
    productId: string,
    url: string,
    others: 'keep' | 'replace',
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const product = selectRecord(getState(), 'products', productId);
    if (!product) {
      throw new RuleError(i18n.t('products.goneTitle'));
    }
    const imageUrls = withImage(
      others === 'keep' ? product.imageUrls : [],
      url,
    );
    await dispatch(saveRecord('products', {...product, imageUrls}));
  };

/** The company's logo as PNG or JPEG, for a document, which does without one that is not to be had. */
export const readLogo =
  (): AppThunk<Promise<Uint8Array | undefined>> =>
  async (_dispatch, getState, {media, http}) => {
    const name = fileNameOf(selectCompany(getState()).logoUrl, 'thumb');
    if (!name) {
      return undefined;
    }
    if (selectMayFetchMedia(getState())) {
      const {signal} = new AbortController();
      await Promise.allSettled([media.obtain(name, http, signal)]);
    }
    return media.folder.read(name).catch(() => undefined);
  };

/** Says where a file is on the device, or that it is not there, and again once it arrives. */
export const watchStoredFile =
  (name: string, listener: (uri?: string) => void): AppThunk<Unsubscribe> =>
  (_dispatch, _getState, {media}) => {
    let opened: OpenFile | undefined;
    let isWatched = true;
    async function look(): Promise<void> {
      const file = await media.folder.open(name).catch(() => undefined);
      if (isWatched && !opened) {
        opened = file;
        listener(file?.uri);
      } else {
        file?.close();
      }
    }
    look();
    const stop = media.onArrival(arrived => arrived === name && look());
    return () => {
      isWatched = false;
      stop();
      opened?.close();
    };
  };

export const sourceAtServer =
  (name: string): AppThunk<MediaSource> =>
  (_dispatch, _getState, {http, device}) => ({
    uri: http.serverUrl + serverPathOf(name),
    // A page that came from the server has its media cookie.
    headers: device.serverUrl ? undefined : http.headers(),
  });
