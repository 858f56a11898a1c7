import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormWholeNumber} from '../../../components/forms/FormFields';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {pagePositionSchema} from '../catalog.validation';

export interface PageMove {
  index: number;
  pageCount: number;
  onMove: (toIndex: number) => void;
}

export function MovePageSheet({
  index,
  pageCount,
  onMove,
  onClose,
}: PageMove & {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(
    pagePositionSchema(pageCount),
    {},
    ({position}) => {
      onClose();
      onMove(position - 1);
    },
  );
  return (
    <FormSheet
      title={t('catalogEditor.moveTitle', {number: index + 1})}
      form={form}
      saveLabel={t('catalogEditor.move')}
      onClose={onClose}>
      <FormWholeNumber
        form={form}
        name="position"
        label={t('catalogEditor.position')}
        hint={t('catalogEditor.positionHint', {count: pageCount})}
        autoFocus
      />
    </FormSheet>
  );
}
