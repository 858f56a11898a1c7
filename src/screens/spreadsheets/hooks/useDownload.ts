import type {AppThunk} from '../../../../store';
import {useDevice} from '../../../context/device.context';
import {
  fetchSheet,
  type SheetRequest,
} from '../../../services/spreadsheets.service';

/** Gets a file from the server and hands it to the person: as a download, or in the share sheet. */
export function useDownload(): (
  request: SheetRequest,
) => AppThunk<Promise<void>> {
  const {shareSheet} = useDevice();
  return request => async dispatch =>
    shareSheet.shareFiles([await dispatch(fetchSheet(request))]);
}
