import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../context/device.context';
import {IconButton} from '../Button';
import {FieldFrame, type FieldProps} from './FieldFrame';

export function DateField({
  label,
  hint,
  error,
  value,
  onChange,
  isOptional,
}: FieldProps<string | undefined> & {isOptional?: boolean}): ReactElement {
  const {t} = useTranslation();
  const {DateInput} = useDevice();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateInput label={label} value={value} onChange={onChange} />
      {isOptional && value ? (
        <IconButton
          label={t('common.clearNamed', {name: label})}
          icon="close"
          onPress={() => onChange(undefined)}
        />
      ) : null}
    </FieldFrame>
  );
}
