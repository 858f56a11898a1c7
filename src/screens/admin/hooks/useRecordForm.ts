import {useState} from 'react';
import type {DefaultValues, FieldValues, Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import type {Entity, RecordOf} from '../../../../models/entities';
import {findClashes, type UniqueKey} from '../../../../rules/uniqueness';
import {useOverlays} from '../../../context/overlays.context';
import {selectAll} from '../../../features/records/records.selectors';
import {saveFields} from '../../../features/records/records.thunks';
import {type SchemaForm, useSchemaForm} from '../../../hooks/useSchemaForm';
import {useAppStore} from '../../../hooks/useStore';

/** The field beside which a clash is told. */
const CLASH_FIELDS: Record<UniqueKey, string> = {
  emailKey: 'email',
  skuKey: 'sku',
  barcodeKey: 'barcode',
  accountKey: 'accountNo',
  tierKey: 'minQty',
  numberKey: 'number',
};

export interface RecordSheetProps<E extends Entity> {
  /** Left out to add one. */
  record?: RecordOf<E>;
  onSaved?: (record: RecordOf<E>) => void;
  onClose: () => void;
}

interface RecordFormOptions<
  E extends Entity,
  Values,
> extends RecordSheetProps<E> {
  schema: z.ZodType<Values>;
  /** What a new record starts with. */
  blank?: DefaultValues<Values>;
}

export interface RecordForm<E extends Entity, Values extends FieldValues>
  extends SchemaForm<Values>, RecordSheetProps<E> {
  entity: E;
}

/** A form that adds or edits one record, checked as the server will check it. */
export function useRecordForm<E extends Entity, Values extends FieldValues>(
  entity: E,
  {schema, record, blank, onSaved, onClose}: RecordFormOptions<E, Values>,
): RecordForm<E, Values> {
  const {t} = useTranslation();
  const store = useAppStore();
  const {toast} = useOverlays();
  const [asOpened] = useState(record);

  async function save(values: Values): Promise<void> {
    const edits = values as FieldValues as RecordOf<E>;
    const clashes = findClashes(
      entity,
      {...record, ...edits},
      selectAll[entity](store.getState()),
    );
    for (const {key, holder} of clashes) {
      const message =
        'name' in holder
          ? t('validation.taken', {name: holder.name})
          : t('admin.prices.taken');
      form.methods.setError(
        CLASH_FIELDS[key] as Path<Values>,
        {message},
        {shouldFocus: true},
      );
    }
    if (clashes.length === 0) {
      const saved = await store.dispatch(saveFields(entity, asOpened, edits));
      toast({message: t('admin.saved')});
      onClose();
      onSaved?.(saved);
    }
  }

  const form = useSchemaForm(
    schema,
    (asOpened ?? blank) as DefaultValues<Values>,
    save,
  );
  return {...form, entity, record, onClose};
}
