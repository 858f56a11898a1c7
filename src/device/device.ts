import type {ComponentType} from 'react';
import type {CoreDevice} from './core-device';
import type {ClaimDrags} from './drags';
import type {FilePicker, ShareSheet} from './exchange';
import type {LoadTiles, MapViewProps} from './map-view';
import type {FindPosition} from './positioning';
import type {Printing} from './printing';
import type {VideoViewProps, WatchWheel} from './media';
import type {Scanning} from './scanning';

export interface Notifications {
  /** Asks at most once. */
  askPermission(): Promise<void>;
  /** Does nothing without permission. */
  post(title: string, body: string): Promise<void>;
}

export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD` */
  value: string | undefined;
  onChange: (day: string | undefined) => void;
}

/** What keeps this device from being trusted with a day offline. */
export type OfflineGap = 'https' | 'download' | 'install';

/** Everything that the app needs from where it runs. An entry point hands it in. */
export interface Device extends CoreDevice {
  notifications: Notifications;
  claimDrags?: ClaimDrags;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  printing: Printing;
  scanning: Scanning;
  DateInput: ComponentType<DateInputProps>;
  VideoView: ComponentType<VideoViewProps>;
  watchWheel?: WatchWheel;
  MapView: ComponentType<MapViewProps>;
  loadTiles: LoadTiles;
  findPosition: FindPosition;
  findOfflineGaps(): Promise<OfflineGap[]>;
  /** The schemes that a typed server address may have. */
  serverSchemes: readonly ('https' | 'http')[];
}
