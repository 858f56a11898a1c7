import {type ReactElement, type RefCallback, useContext} from 'react';
import {
  type FieldValues,
  type Path,
  type PathValue,
  useController,
} from 'react-hook-form';
import type {SchemaForm} from '../../hooks/useSchemaForm';
import {BusyFieldsContext} from './held-save';

export interface Binding<Value> {
  value: Value;
  onChange: (value: Value | undefined) => void;
  error: string | undefined;
  /** Lets the form put the cursor in its first wrong field. */
  ref: RefCallback<unknown>;
  /** Enter saves the form. */
  onSubmitEditing: () => void;
}

interface BoundProps<Values extends FieldValues, Name extends Path<Values>> {
  form: SchemaForm<Values>;
  name: Name;
  children: (field: Binding<PathValue<Values, Name>>) => ReactElement;
}

/** Ties any field to one value of a form. */
export function Bound<Values extends FieldValues, Name extends Path<Values>>({
  form,
  name,
  children,
}: BoundProps<Values, Name>): ReactElement {
  const {field, fieldState} = useController({control: form.control, name});
  const isHeld = useContext(BusyFieldsContext).areAny;
  return children({
    // To the form, undefined means "as it was", so an emptied field is null there.
    value: (field.value ?? undefined) as PathValue<Values, Name>,
    onChange: value => field.onChange(value ?? null),
    error: fieldState.error?.message,
    ref: field.ref,
    onSubmitEditing: () => isHeld || form.submit(),
  });
}
