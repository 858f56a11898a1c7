import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  exportedStatusSchema,
  type OrderFilter,
} from '../../../../models/spreadsheets';
import {sortByText} from '../../../../rules/search';
import {DateField} from '../../../components/fields/DateField';
import {FieldRow} from '../../../components/fields/FieldFrame';
import {SelectField} from '../../../components/fields/SelectField';
import {selectAll} from '../../../features/records/records.selectors';
import {useAppSelector} from '../../../hooks/useStore';

interface OrderFilterFieldsProps {
  value: OrderFilter;
  onChange: (filter: OrderFilter) => void;
}

export function OrderFilterFields({
  value,
  onChange,
}: OrderFilterFieldsProps): ReactElement {
  const {t} = useTranslation();
  const people = sortByText(useAppSelector(selectAll.users), user => user.name);
  const isBackwards = value.from && value.to && value.to < value.from;
  return (
    <>
      <FieldRow>
        <SelectField
          label={t('sheets.export.status')}
          noneLabel={t('sheets.export.anyStatus')}
          choices={exportedStatusSchema.options.map(status => ({
            value: status,
            label: t(`orders.stages.${status}`),
          }))}
          value={value.status}
          onChange={status =>
            onChange({...value, status: status as OrderFilter['status']})
          }
        />
        <SelectField
          label={t('sheets.export.rep')}
          noneLabel={t('sheets.export.anyRep')}
          choices={people.map(({id, name}) => ({value: id, label: name}))}
          value={value.repId}
          onChange={repId => onChange({...value, repId})}
        />
      </FieldRow>
      <FieldRow>
        <DateField
          label={t('sheets.export.from')}
          isOptional
          value={value.from}
          onChange={from => onChange({...value, from})}
        />
        <DateField
          label={t('sheets.export.to')}
          error={isBackwards ? t('sheets.export.backwards') : undefined}
          isOptional
          value={value.to}
          onChange={to => onChange({...value, to})}
        />
      </FieldRow>
    </>
  );
}
