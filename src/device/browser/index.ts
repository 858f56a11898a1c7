import {commonParts} from '../common';
import type {Device} from '../device';
import {connectivity} from './connectivity';
import {DateInput} from './DateInput';
import {filePicker} from './file-picker';
import {notifications} from './notifications';
import {findOfflineGaps} from './offline-readiness';
import {secureStore} from './secure-store';
import {shareSheet} from './share-sheet';

export const browserDevice: Device = {
  ...commonParts,
  serverUrl: location.origin,
  serverSchemes: [],
  secureStore,
  connectivity,
  notifications,
  filePicker,
  shareSheet,
  DateInput,
  findOfflineGaps,
};
