import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import type {FieldProps} from '../../../components/fields/FieldFrame';
import {SelectField} from '../../../components/fields/SelectField';
import {selectLinesByName} from '../../../features/products/products.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {LineSheet} from '../lines/LineSheet';

/** Chooses a product's line, or creates one on the spot. */
export function LineField(field: FieldProps<string | undefined>): ReactElement {
  const {t} = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const choices = useAppSelector(selectLinesByName)
    .filter(line => line.active || line.id === field.value)
    .map(line => ({value: line.id, label: line.name}));
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <SelectField {...field} choices={choices} />
      </View>
      <View className="pt-7">
        <IconButton
          label={t('admin.lines.add')}
          icon="plus"
          kind="tinted"
          onPress={() => setAdding(true)}
        />
      </View>
      {isAdding && (
        <LineSheet
          onSaved={line => field.onChange(line.id)}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}
