import {
  DocumentDirectoryPath,
  downloadFile,
  type DownloadResultT,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {asStorageError} from '../../sync/storage/guarded-storage';
import type {Download, MediaFolder, ReplyHead} from '../media';

export const PLAYER_PAGE = 'player.html';
const UNFINISHED = '.part';

export const findFreeBytes = async (): Promise<number> =>
  (await getFSInfo()).freeSpace;

async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

const headOf = (
  {statusCode, headers = {}}: Pick<DownloadResultT, 'statusCode' | 'headers'>,
  bytes: number,
): ReplyHead => ({
  status: statusCode,
  headerNames: Object.keys(headers).map(name => name.toLowerCase()),
  bytes,
});

function fetchToFile(
  toFile: string,
  {url, headers, signal, check}: Download,
): Promise<number> {
  let giveUp: (reason: unknown) => void = () => {};
  let expectedBytes = 0;
  return new Promise<DownloadResultT>((resolve, reject) => {
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      begin(reply) {
        expectedBytes = reply.contentLength;
        try {
          check(headOf(reply, expectedBytes));
        } catch (refusal) {
          giveUp(refusal);
        }
      },
      // On iOS a download that broke off calls this, and its promise never settles.
      resumable: () => reject(new Error('The download broke off')),
    });
    giveUp = reason => {
      reject(reason);
      stopDownload(jobId);
    };
    signal.addEventListener('abort', giveUp);
    promise.then(resolve, reject);
  })
    .then(result => {
      // A small file can end before its beginning is reported. It needs no more room by now.
      check(headOf(result, 0));
      if (result.bytesWritten < expectedBytes) {
        throw new Error('The download broke off');
      }
      return result.bytesWritten;
    })
    .finally(() => signal.removeEventListener('abort', giveUp));
}

/** Not among the caches, which the system may empty the night before a show. */
export function openMediaFolder(account: string): MediaFolder {
  const folder = `${DocumentDirectoryPath}/media/${account}`;
  const pathOf = (name: string): string => `${folder}/${name}`;

  return {
    async list() {
      await mkdir(folder, {NSURLIsExcludedFromBackupKey: true});
      const files = await readDir(folder);
      return new Map(
        files
          .filter(({name}) => name !== PLAYER_PAGE)
          .map(({name, size}) => [name, size]),
      );
    },

    async download(name, download) {
      const unfinished = pathOf(name + UNFINISHED);
      try {
        const bytes = await fetchToFile(unfinished, download);
        await moveFile(unfinished, pathOf(name)).catch(asStorageError);
        return bytes;
      } catch (error) {
        await removeIfThere(unfinished);
        throw error;
      }
    },

    open: async name =>
      (await exists(pathOf(name)))
        ? {uri: `file://${pathOf(name)}`, close() {}}
        : undefined,

    read: async name =>
      (await exists(pathOf(name)))
        ? toByteArray(await readFile(pathOf(name), 'base64'))
        : undefined,

    async remove(names) {
      for (const name of names) {
        await removeIfThere(pathOf(name));
      }
    },
  };
}
