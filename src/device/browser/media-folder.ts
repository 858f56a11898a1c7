import {createStore, keys, promisifyRequest, set} from 'idb-keyval';
import {asStorageError} from '../../sync/storage/guarded-storage';
import type {MediaFolder} from '../media';

const STALLED_AFTER_MS = 20_000;

/** A key holds the file's size too, so that listing the folder reads no file. */
type Key = [name: string, bytes: number];

const keyOf = (name: string): IDBKeyRange =>
  IDBKeyRange.bound([name, 0], [name, Infinity]);

/** Without HTTPS a browser does not say. */
export async function findFreeBytes(): Promise<number> {
  const {quota = Infinity, usage = 0} = isSecureContext
    ? await navigator.storage.estimate()
    : {};
  return quota - usage;
}

export function openMediaFolder(account: string): MediaFolder {
  const files = createStore(`${account}-media`, 'files');
  const find = (name: string): Promise<Blob | undefined> =>
    files('readonly', store => promisifyRequest(store.get(keyOf(name))));

  return {
    list: async () => new Map(await keys<Key>(files)),

    async download(name, {url, headers, signal, check}) {
      const attempt = new AbortController();
      const giveUp = (): void => attempt.abort();
      signal.addEventListener('abort', giveUp, {signal: attempt.signal});
      let timer = setTimeout(giveUp, STALLED_AFTER_MS);
      const whileMoving = new TransformStream({
        transform(chunk, onward) {
          clearTimeout(timer);
          timer = setTimeout(giveUp, STALLED_AFTER_MS);
          onward.enqueue(chunk);
        },
      });
      try {
        const reply = await fetch(url, {
          headers,
          signal: attempt.signal,
          cache: 'no-store',
          priority: 'low',
          redirect: 'error',
        });
        check({
          status: reply.status,
          headerNames: [...reply.headers.keys()],
          bytes: Number(reply.headers.get('content-length')),
        });
        const body = reply.body?.pipeThrough(whileMoving);
        const file = await new Response(body, reply).blob();
        await set([name, file.size], file, files).catch(asStorageError);
        return file.size;
      } finally {
        clearTimeout(timer);
        giveUp();
      }
    },

    async open(name) {
      const file = await find(name);
      const uri = file && URL.createObjectURL(file);
      return uri ? {uri, close: () => URL.revokeObjectURL(uri)} : undefined;
    },

    async read(name) {
      const file = await find(name);
      return file && new Uint8Array(await file.arrayBuffer());
    },

    remove: names =>
      files('readwrite', store => {
        names.forEach(name => store.delete(keyOf(name)));
        return promisifyRequest(store.transaction);
      }),
  };
}
