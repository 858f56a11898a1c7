import {commonParts} from '../common';
import type {Device} from '../device';
import {connectivity} from './connectivity';
import {DateInput} from './DateInput';
import {claimDrags} from './drags';
import {filePicker} from './file-picker';
import {findFreeBytes, openMediaFolder} from './media-folder';
import {loadTiles} from './map-tiles';
import {MapView} from './MapView';
import {notifications} from './notifications';
import {findOfflineGaps} from './offline-readiness';
import {printing} from './printing';
import {scanning} from './scanning';
import {findPosition} from './positioning';
import {secureStore} from './secure-store';
import {shareSheet} from './share-sheet';
import {VideoView} from './VideoView';
import {watchWheel} from './wheel';

export const browserDevice: Device = {
  ...commonParts,
  serverUrl: location.origin,
  serverSchemes: [],
  secureStore,
  openMediaFolder,
  findFreeBytes,
  connectivity,
  notifications,
  filePicker,
  shareSheet,
  printing,
  scanning,
  DateInput,
  MapView,
  loadTiles,
  findPosition,
  VideoView,
  watchWheel,
  claimDrags,
  findOfflineGaps,
};
