import type {AppThunk} from '../../store';
import type {PickedFile} from '../device/exchange';
import {API_VERSION_HEADER} from '../../models/api';

// An upload is cancelled by its user, not by the clock: 500 MB can take a long time.
const UPLOAD_TIMEOUT_MS = 2 * 60 * 60 * 1000;

export interface Upload {
  path: string;
  file: PickedFile;
  fields?: Record<string, string>;
  /** From 0 to 1. */
  onProgress?: (shareSent: number) => void;
  /** For a reply that comes in parts: all of it so far. */
  onReplyText?: (soFar: string) => void;
  signal?: AbortSignal;
}

/** `fetch` reports no progress, and on a tablet cannot send a file by its address. */
const sendWithProgress =
  ({onProgress, onReplyText}: Upload): typeof fetch =>
  (url, init) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', String(url));
      for (const [name, value] of Object.entries(init?.headers ?? {})) {
        request.setRequestHeader(name, value);
      }
      request.upload.onprogress = ({loaded, total}) =>
        onProgress?.(loaded / total);
      request.onprogress = () => onReplyText?.(request.responseText);
      request.onerror = reject;
      request.onabort = reject;
      request.onload = () => {
        const version = request.getResponseHeader(API_VERSION_HEADER);
        const headers = version ? {[API_VERSION_HEADER]: version} : undefined;
        resolve(
          new Response(request.responseText, {status: request.status, headers}),
        );
      };
      init?.signal?.addEventListener('abort', () => request.abort());
      request.send(init?.body as FormData);
    });

/** Sends a picked file as the multipart field `file`. Resolves to the reply's text. */
export const uploadFile =
  (upload: Upload): AppThunk<Promise<string>> =>
  (_dispatch, _getState, {http}) => {
    const {path, file, fields = {}, signal} = upload;
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', file.part as Blob);
    return http.request(
      {
        path,
        body,
        signal,
        timeoutMs: UPLOAD_TIMEOUT_MS,
        send: sendWithProgress(upload),
      },
      response => response.text(),
    );
  };
