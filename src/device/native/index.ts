import 'react-native-get-random-values';
import {commonParts} from '../common';
import type {Device} from '../device';
import {connectivity} from './connectivity';
import {DateInput} from './DateInput';
import {filePicker} from './file-picker';
import {findFreeBytes, openMediaFolder} from './media-folder';
import {loadTiles} from './map-tiles';
import {MapView} from './MapView';
import {notifications} from './notifications';
import {printing} from './printing';
import {scanning} from './scanning';
import {findPosition} from './positioning';
import {secureStore} from './secure-store';
import {shareSheet} from './share-sheet';
import {VideoView} from './VideoView';

export const nativeDevice: Device = {
  ...commonParts,
  serverSchemes: ['https'],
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
  // An installed app has its code and its storage for good.
  findOfflineGaps: async () => [],
};
