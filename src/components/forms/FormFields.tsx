import type {ComponentType, ReactElement} from 'react';
import type {FieldValues, Path} from 'react-hook-form';
import type {SchemaForm} from '../../hooks/useSchemaForm';
import {DateField} from '../fields/DateField';
import {DecimalField, WholeNumberField} from '../fields/NumberFields';
import {SelectField} from '../fields/SelectField';
import {SwitchField} from '../fields/SwitchField';
import {TextField} from '../fields/TextField';
import {type Binding, Bound} from './Bound';

type FormField<Props> = <Values extends FieldValues>(
  props: Omit<Props, keyof Binding<unknown>> & {
    form: SchemaForm<Values>;
    name: Path<Values>;
  },
) => ReactElement;

const inForm =
  <Props,>(Field: ComponentType<Props>): FormField<Props> =>
  ({form, name, ...props}) => (
    <Bound form={form} name={name}>
      {field => (
        <Field {...({...props, ...field} as object as Props & object)} />
      )}
    </Bound>
  );

// The everyday fields, ready bound: <FormText form={form} name="sku" label="SKU" />
export const FormText = inForm(TextField);
export const FormDecimal = inForm(DecimalField);
export const FormWholeNumber = inForm(WholeNumberField);
export const FormDate = inForm(DateField);
export const FormSelect = inForm(SelectField);
export const FormSwitch = inForm(SwitchField);
