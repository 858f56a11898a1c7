import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../Button';
import {PickerSheet, type PickerSource} from '../PickerSheet';
import {FieldButton, FieldFrame, type FieldProps} from './FieldFrame';

interface PickerFieldProps<Item> extends FieldProps<string | undefined> {
  source: PickerSource<Item>;
  /** Lets the field be emptied, and names what that means. */
  noneLabel?: string;
}

/** One record out of many, by its id. */
export function PickerField<Item extends {id: string}>(
  props: PickerFieldProps<Item>,
): ReactElement {
  const {label, hint, error, value, onChange, source, noneLabel} = props;
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const chosen = source.items.find(item => item.id === value);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        value={chosen && source.describe(chosen).title}
        placeholder={noneLabel ?? t('common.choose')}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {noneLabel && chosen ? (
        <IconButton
          label={t('common.clearNamed', {name: label})}
          icon="close"
          onPress={() => onChange(undefined)}
        />
      ) : null}
      {isOpen && (
        <PickerSheet
          {...source}
          title={label}
          onClose={() => setOpen(false)}
          onPick={item => {
            setOpen(false);
            onChange(item.id);
          }}
        />
      )}
    </FieldFrame>
  );
}
