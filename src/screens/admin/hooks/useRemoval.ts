import {useTranslation} from 'react-i18next';
import type {Entity, RecordOf} from '../../../../models/entities';
import {usesOf} from '../../../../rules/uses';
import {useOverlays} from '../../../context/overlays.context';
import {selectAll} from '../../../features/records/records.selectors';
import {
  deleteRecords,
  saveRecord,
} from '../../../features/records/records.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import {useAppStore} from '../../../hooks/useStore';

/** Resolves to whether the record is now gone or inactive. */
export type Removal<E extends Entity> = (
  record: RecordOf<E>,
  name: string,
) => Promise<boolean>;

/** Deletes a record after asking. If something uses it, says what, and offers to make it inactive. */
export function useRemoval<E extends Entity>(entity: E): Removal<E> {
  const {t} = useTranslation();
  const store = useAppStore();
  const attempt = useAttempt();
  const {confirm, toast} = useOverlays();

  return async (record, name) => {
    const uses = usesOf({entity, id: record.id}, user =>
      selectAll[user](store.getState()),
    )
      .map(use => t(`admin.counts.${use.entity}`, {count: use.count}))
      .join(', ');
    if (uses && 'active' in record && !record.active) {
      toast({
        accent: 'warning',
        message: t('admin.removal.inUse.title', {name}),
        detail: t('admin.removal.staysInactive', {uses}),
      });
      return false;
    }
    const wording = uses ? 'inUse' : 'unused';
    let isDone = false;
    const isSure = await confirm({
      title: t(`admin.removal.${wording}.title`, {name}),
      message: t(`admin.removal.${wording}.message`, {uses}),
      confirmLabel: t(`admin.removal.${wording}.confirm`),
      isDestructive: !uses,
    });
    if (isSure) {
      await attempt(
        uses
          ? saveRecord(entity, {...record, active: false})
          : deleteRecords(entity, [record.id]),
        () => {
          isDone = true;
          toast({message: t(`admin.removal.${wording}.done`, {name})});
        },
      );
    }
    return isDone;
  };
}
