import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {User} from '../../../../models/user';
import {PickerSheet} from '../../../components/PickerSheet';
import {useOverlays} from '../../../context/overlays.context';
import {assignTo} from '../../../features/admin/admin.thunks';
import {
  type Holdings,
  searchPeople,
  selectPeople,
} from '../../../features/admin/people.selectors';
import {useAttempt} from '../../../hooks/useAttempt';
import {useAppSelector} from '../../../hooks/useStore';

interface AssignSheetProps extends Partial<Holdings> {
  /** What is being assigned, in words: "3 customers". */
  what: string;
  /** Someone who is not on offer. */
  fromId?: string;
  onAssigned?: () => void;
  onClose: () => void;
}

/** Chooses who gets some customers or orders. */
export function AssignSheet({
  what,
  fromId,
  onAssigned,
  onClose,
  ...holdings
}: AssignSheetProps): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const {toast} = useOverlays();
  const people = useAppSelector(selectPeople);

  function assign({id, name}: User): void {
    onClose();
    attempt(assignTo(id, holdings), () => {
      toast({message: t('admin.assign.done', {what, name})});
      onAssigned?.();
    });
  }

  return (
    <PickerSheet
      title={t('admin.assign.title', {what})}
      items={people.filter(({id, active}) => active && id !== fromId)}
      search={searchPeople}
      describe={({name, role, email}) => ({
        title: name,
        detail: `${t(`shell.roles.${role}`)} · ${email}`,
      })}
      onPick={assign}
      onClose={onClose}
    />
  );
}
