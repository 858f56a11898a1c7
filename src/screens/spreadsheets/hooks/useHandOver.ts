import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import type {
  ExportBatch,
  HandOver,
  SheetFormat,
} from '../../../../models/spreadsheets';
import {useOverlays} from '../../../context/overlays.context';
import {selectLastSyncAt} from '../../../features/sync/sync.slice';
import {useAttempt} from '../../../hooks/useAttempt';
import {useAppSelector} from '../../../hooks/useStore';
import {type Failure, failureOf} from '../../../services/failure';
import {
  type SheetRequest,
  useCreateBatchMutation,
  useHandOverQuery,
} from '../../../services/spreadsheets.service';
import {useDownload} from './useDownload';

export const batchFile = (
  {id, number}: ExportBatch,
  format: SheetFormat,
): SheetRequest => ({
  path: `/export-batches/${id}`,
  name: `orders-batch-${number}`,
  format,
});

export interface HandOverDesk {
  handOver?: HandOver;
  failure?: Failure;
  retry: () => unknown;
  /** A batch whose orders are marked, but whose file never arrived. */
  undelivered?: ExportBatch;
  forgetUndelivered: () => void;
  exportWaiting: (format: SheetFormat) => Promise<void>;
}

export function useHandOver(): HandOverDesk {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const attempt = useAttempt();
  const download = useDownload();
  const {data: handOver, error: refusal, refetch} = useHandOverQuery();
  const [createBatch] = useCreateBatchMutation();
  // Even a request that got no answer may have made its batch.
  const [failedIds, setFailedIds] = useState<string[]>([]);

  // An acceptance reaches the server by sync.
  const lastSyncAt = useAppSelector(selectLastSyncAt);
  useEffect(() => {
    refetch();
  }, [lastSyncAt, refetch]);

  const undelivered = handOver?.batches.find(({id}) => failedIds.includes(id));
  return {
    handOver,
    failure: refusal ? failureOf(refusal) : undefined,
    retry: refetch,
    undelivered,
    forgetUndelivered: () =>
      setFailedIds(ids => ids.filter(id => id !== undelivered?.id)),
    exportWaiting: format =>
      attempt(async dispatch => {
        const id = uuid();
        try {
          const batch = await createBatch({id}).unwrap();
          await dispatch(download(batchFile(batch, format)));
          const {number, orderCount: count} = batch;
          toast({message: t('sheets.handOver.exported', {number, count})});
        } catch (error) {
          setFailedIds(ids => [...ids, id]);
          throw error;
        }
      }),
  };
}
