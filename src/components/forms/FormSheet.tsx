import type {ReactElement, ReactNode} from 'react';
import {type FieldValues, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGuardedClose} from '../../hooks/useGuardedClose';
import type {SchemaForm} from '../../hooks/useSchemaForm';
import {Button, type ButtonKind} from '../Button';
import {Notice} from '../Notice';
import {Sheet} from '../Sheet';
import {BusyFieldsContext, useBusyFields} from './held-save';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  form: SchemaForm<Values>;
  saveLabel?: string;
  saveKind?: ButtonKind;
  /** A button beside Save, such as Delete. */
  extraButton?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet. It asks before it lets typed text go. */
export function FormSheet<Values extends FieldValues>(
  props: FormSheetProps<Values>,
): ReactElement {
  const {title, form, saveLabel, extraButton, onClose, children} = props;
  const {t} = useTranslation();
  const {isDirty, isSubmitting} = useFormState({control: form.control});
  const busyFields = useBusyFields();
  const leave = useGuardedClose(isDirty || busyFields.areAny, onClose);

  const footer = (
    <View className="flex-1 gap-3">
      {form.failure && <Notice accent="danger" title={form.failure} />}
      <View className="flex-row gap-3">
        {extraButton}
        <Button
          label={saveLabel ?? t('common.save')}
          kind={props.saveKind}
          grow
          isBusy={isSubmitting}
          disabled={busyFields.areAny}
          onPress={form.submit}
        />
      </View>
    </View>
  );
  return (
    <Sheet title={title} onClose={leave} footer={footer}>
      <BusyFieldsContext value={busyFields}>{children}</BusyFieldsContext>
    </Sheet>
  );
}
