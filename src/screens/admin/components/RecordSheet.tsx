import type {ReactElement, ReactNode} from 'react';
import type {FieldValues, Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Entity} from '../../../../models/entities';
import {Button} from '../../../components/Button';
import {FormSwitch} from '../../../components/forms/FormFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {Notice} from '../../../components/Notice';
import {selectEntry} from '../../../features/records/records.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {RecordForm} from '../hooks/useRecordForm';
import {useRemoval} from '../hooks/useRemoval';

/** A record's form, with the way to delete it and any reason for which the server refused it. */
export function RecordSheet<
  E extends Entity,
  Values extends FieldValues,
>(props: {
  title: string;
  form: RecordForm<E, Values>;
  /** What the record is called when asking whether to delete it. Without one it has no Delete. */
  name?: string;
  /** What being inactive means. With one, a saved record has the Active switch. */
  activeHint?: string;
  children: ReactNode;
}): ReactElement {
  const {title, form, name, activeHint, children} = props;
  const {entity, record, onClose} = form;
  const {t} = useTranslation();
  const remove = useRemoval(entity);
  const refusal = useAppSelector(
    state => record && selectEntry(state, entity, record.id)?.reason,
  );
  const deleteButton = record && name !== undefined && (
    <Button
      label={t('common.delete')}
      icon="trash-can-outline"
      kind="danger"
      onPress={async () => (await remove(record, name)) && onClose()}
    />
  );
  return (
    <FormSheet
      title={title}
      form={form}
      extraButton={deleteButton}
      onClose={onClose}>
      {refusal && (
        <Notice
          accent="danger"
          title={t('admin.refused')}
          details={[refusal.message]}
        />
      )}
      {children}
      {record && activeHint && (
        <FormSwitch
          form={form}
          name={'active' as Path<Values>}
          label={t('admin.active')}
          hint={activeHint}
        />
      )}
    </FormSheet>
  );
}
