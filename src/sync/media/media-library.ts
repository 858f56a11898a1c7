import {API_VERSION_HEADER} from '../../../models/api';
import {MEGABYTE} from '../../../rules/media';
import type {
  CoreDevice,
  KeyValueStorage,
  Unsubscribe,
} from '../../device/core-device';
import type {MediaFolder, ReplyHead} from '../../device/media';
import {
  type Http,
  OfflineError,
  ServerError,
} from '../../services/http.service';
import {asStorageError, StorageError} from '../storage/guarded-storage';
import {type Ending, serverPathOf} from './file-names';

export const KEPT_FREE_BYTES = 100 * MEGABYTE;
const GIVEN_UP_BYTES = 32 * MEGABYTE;
const LEAST_MISSED_FIRST: Ending[] = ['mp4', 'display', 'thumb'];

function checkReply(
  {status, headerNames, bytes}: ReplyHead,
  freeBytes: number,
): void {
  if (!headerNames.includes(API_VERSION_HEADER)) {
    throw new OfflineError('The reply is not from a Linefolio server');
  }
  if (status !== 200) {
    throw new ServerError(status, 'notSent', 'The server sent no file');
  }
  if (freeBytes - bytes < KEPT_FREE_BYTES) {
    throw new StorageError('The room that is left is kept for orders');
  }
}

/** The pictures and videos that one account has on this device. */
export class MediaLibrary {
  readonly folder: MediaFolder;
  onRoomGivenUp: () => void = () => {};
  private listing?: Promise<Map<string, number>>;
  private readonly downloads = new Map<string, Promise<void>>();
  private readonly watchers = new Set<(name: string) => void>();

  constructor(
    private readonly device: CoreDevice,
    account: string,
  ) {
    this.folder = device.openMediaFolder(account);
  }

  /** Each file's bytes by its name, kept up to date. Nothing on screen waits for it. */
  files(): Promise<Map<string, number>> {
    this.listing ??= this.folder.list().catch((error: unknown) => {
      this.listing = undefined;
      return asStorageError(error);
    });
    return this.listing;
  }

  onArrival(listener: (name: string) => void): Unsubscribe {
    this.watchers.add(listener);
    return () => this.watchers.delete(listener);
  }

  /** Downloads a file, unless it is here or on its way. */
  obtain(name: string, http: Http, signal: AbortSignal): Promise<void> {
    const download =
      this.downloads.get(name) ??
      this.download(name, http, signal).finally(() =>
        this.downloads.delete(name),
      );
    this.downloads.set(name, download);
    return download;
  }

  async remove(names: readonly string[]): Promise<void> {
    const files = await this.files();
    await this.folder.remove(names);
    names.forEach(name => files.delete(name));
  }

  /** Storage in which a write that fails takes room from media, and is tried again. */
  yieldingTo(storage: KeyValueStorage): KeyValueStorage {
    return {
      getAllKeys: () => storage.getAllKeys(),
      getMany: keys => storage.getMany(keys),
      removeMany: keys => storage.removeMany(keys),
      setMany: entries =>
        storage.setMany(entries).catch(async (error: unknown) => {
          if (!(await this.giveUpRoom())) {
            throw error;
          }
          this.onRoomGivenUp();
          await storage.setMany(entries);
        }),
    };
  }

  private async download(
    name: string,
    http: Http,
    signal: AbortSignal,
  ): Promise<void> {
    const files = await this.files();
    if (files.has(name)) {
      return;
    }
    const freeBytes = await this.device.findFreeBytes();
    if (signal.aborted) {
      throw new OfflineError('The download was called off');
    }
    const bytes = await this.folder.download(name, {
      url: http.serverUrl + serverPathOf(name),
      headers: http.headers(),
      signal,
      check: head => checkReply(head, freeBytes),
    });
    files.set(name, bytes);
    this.watchers.forEach(listener => listener(name));
  }

  /** Resolves to whether there was any to give. */
  private async giveUpRoom(): Promise<boolean> {
    const files = await this.files();
    const names: string[] = [];
    let freed = 0;
    for (const ending of LEAST_MISSED_FIRST) {
      for (const [name, bytes] of files) {
        if (freed < GIVEN_UP_BYTES && name.endsWith(ending)) {
          names.push(name);
          freed += bytes;
        }
      }
    }
    await this.remove(names);
    return names.length > 0;
  }
}
