import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Checkbox} from '../../../components/Checkbox';
import {Text} from '../../../components/Text';
import type {Selection} from '../../../hooks/useSelection';

/** Ticks one named record, or with no name all of `items`. */
export function SelectionBox(props: {
  selection: Selection;
  items: readonly {id: string}[];
  name?: string;
}): ReactElement {
  const {selection, items, name} = props;
  const {t} = useTranslation();
  return (
    <Checkbox
      label={name ? t('admin.select', {name}) : t('admin.selectAll')}
      isChecked={selection.hasAll(items)}
      onChange={() => selection.toggle(items)}
    />
  );
}

/** How many are selected, and what can be done with them. */
export function SelectionBar({
  selection,
  children,
}: {
  selection: Selection;
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="grow flex-row items-center gap-2">
      <IconButton
        label={t('admin.clearSelection')}
        icon="close"
        onPress={selection.clear}
      />
      <Text variant="smallBold" className="flex-1">
        {t('admin.selected', {count: selection.ids.size})}
      </Text>
      {children}
    </View>
  );
}
