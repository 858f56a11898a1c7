import type {View} from 'react-native';

export interface ReplyHead {
  status: number;
  /** In lower case. */
  headerNames: string[];
  bytes: number;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Throws to turn a reply down before any of it is kept. */
  check(head: ReplyHead): void;
}

export interface OpenFile {
  /** Good until `close`. */
  uri: string;
  close(): void;
}

/** One account's pictures and videos. A file is there whole or not at all. */
export interface MediaFolder {
  /** Each file's bytes by its name. */
  list(): Promise<Map<string, number>>;
  /** Resolves to the bytes stored. Rejects with a `StorageError` if the disk is at fault. */
  download(name: string, download: Download): Promise<number>;
  open(name: string): Promise<OpenFile | undefined>;
  read(name: string): Promise<Uint8Array | undefined>;
  remove(names: readonly string[]): Promise<void>;
}

/** Where a picture or video is: on the device, or at our server. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface VideoViewProps {
  label: string;
  source: MediaSource;
  onError: () => void;
}

/** Reports a mouse's wheel, or a trackpad's pinch, over a view. In a page that scrolls, the plain wheel is left to that. */
export type WatchWheel = (
  view: View,
  isInScroll: boolean,
  onZoom: (factor: number, at: {x: number; y: number}) => void,
) => () => void;
