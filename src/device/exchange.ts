import type {View} from 'react-native';
import type {Unsubscribe} from './core-device';

export type FileKind = 'image' | 'video' | 'pdf' | 'spreadsheet';

export interface PickedFile {
  name: string;
  /** In bytes, if the device knows. */
  size?: number;
  /** What a `FormData` takes on this device. */
  part: Blob | {uri: string; name: string; type: string};
}

export interface FilePicker {
  /** Resolves to none if the person cancels. */
  pick(
    kinds: readonly FileKind[],
    howMany: 'one' | 'many',
  ): Promise<PickedFile[]>;
  /** Where files can be dragged onto a view. */
  watchDrops?(view: View, onDrop: (files: PickedFile[]) => void): Unsubscribe;
}

export interface MadeFile {
  name: string;
  type: string;
  bytes: Uint8Array;
}

/** `copied` is for a browser that has no share sheet. */
export type ShareOutcome = 'shared' | 'copied' | 'cancelled';

export interface ShareSheet {
  shareLink(link: {
    title: string;
    message: string;
    url: string;
  }): Promise<ShareOutcome>;
  /** A download in a laptop's browser, the share sheet elsewhere. */
  shareFiles(files: readonly MadeFile[]): Promise<void>;
}

/** A name that every file system takes. */
export const safeFileName = (name: string): string =>
  name.replace(/[\\/:*?"<>|#%\n\r\t]+/g, '-');
