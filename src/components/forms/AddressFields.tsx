import type {ReactElement} from 'react';
import type {FieldValues, Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Address} from '../../../models/address';
import type {SchemaForm} from '../../hooks/useSchemaForm';
import {FieldRow} from '../fields/FieldFrame';
import {FormText} from './FormFields';

export function AddressFields<Values extends FieldValues>(props: {
  form: SchemaForm<Values>;
  name: Path<Values>;
}): ReactElement {
  const {t} = useTranslation();
  const field = (part: keyof Address): ReactElement => (
    <FormText
      form={props.form}
      name={`${props.name}.${part}` as Path<Values>}
      label={t(`address.${part}`)}
      autoCapitalize={part === 'postalCode' ? 'characters' : 'words'}
      autoCorrect={false}
    />
  );
  return (
    <View className="gap-4">
      {field('line1')}
      <FieldRow>
        {field('city')}
        {field('region')}
      </FieldRow>
      <FieldRow>
        {field('postalCode')}
        {field('country')}
      </FieldRow>
    </View>
  );
}
