import 'react-native-get-random-values';
import {commonParts} from '../common';
import type {Device} from '../device';
import {connectivity} from './connectivity';
import {DateInput} from './DateInput';
import {filePicker} from './file-picker';
import {notifications} from './notifications';
import {secureStore} from './secure-store';
import {shareSheet} from './share-sheet';

export const nativeDevice: Device = {
  ...commonParts,
  serverSchemes: ['https'],
  secureStore,
  connectivity,
  notifications,
  filePicker,
  shareSheet,
  DateInput,
  // An installed app has its code and its storage for good.
  findOfflineGaps: async () => [],
};
