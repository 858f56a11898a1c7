import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Button} from '../../components/Button';
import {FieldButton} from '../../components/fields/FieldFrame';
import {Sheet} from '../../components/Sheet';
import {useTheme} from '../../context/theme.context';
import {formatDay} from '../../utils/format';
import type {DateInputProps} from '../device';

// The pickers work in the tablet's own time zone.
const toDate = (day?: string): Date =>
  day ? new Date(`${day}T12:00:00`) : new Date();

const toDay = (date: Date): string =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000)
    .toISOString()
    .slice(0, 10);

export function DateInput({
  label,
  value,
  onChange,
}: DateInputProps): ReactElement {
  const {t} = useTranslation();
  const {scheme, colors} = useTheme();
  const [shown, setShown] = useState<Date>();

  const open = (): void =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({
          value: toDate(value),
          onValueChange: (_event, date) => onChange(toDay(date)),
        })
      : setShown(toDate(value));

  return (
    <>
      <FieldButton
        label={label}
        value={value && formatDay(value)}
        placeholder={t('common.chooseDate')}
        icon="calendar"
        onPress={open}
      />
      {shown && (
        <Sheet
          title={label}
          onClose={() => setShown(undefined)}
          footer={
            <Button
              label={t('common.done')}
              grow
              onPress={() => {
                onChange(toDay(shown));
                setShown(undefined);
              }}
            />
          }>
          <DateTimePicker
            display="inline"
            themeVariant={scheme}
            accentColor={colors.primary}
            value={shown}
            onValueChange={(_event, date) => setShown(date)}
          />
        </Sheet>
      )}
    </>
  );
}
