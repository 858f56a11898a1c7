import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  type SheetFormat,
  type SheetKind,
  sheetKindSchema,
} from '../../../../models/spreadsheets';
import {Chips} from '../../../components/Chips';
import {Segments} from '../../../components/Segments';
import {Text} from '../../../components/Text';
import {useAdminNavigation} from '../../../navigations/admin.routes';

export const FORMATS: readonly SheetFormat[] = ['xlsx', 'csv'];

/** Changes the screen's `kind` param. */
export function KindChoice({kind}: {kind: SheetKind}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAdminNavigation();
  return (
    <View className="-mx-4">
      <Chips
        label={t('sheets.kindsLabel')}
        choices={sheetKindSchema.options.map(value => ({
          value,
          label: t(`sheets.kinds.${value}`),
        }))}
        value={kind}
        onChange={chosen => navigation.setParams({kind: chosen})}
      />
    </View>
  );
}

export function FormatChoice(props: {
  value: SheetFormat;
  onChange: (format: SheetFormat) => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
      <Segments
        {...props}
        label={t('sheets.format')}
        choices={FORMATS.map(value => ({
          value,
          label: t(`sheets.formats.${value}`),
        }))}
      />
      <Text variant="small" tone="muted" className="pl-1">
        {t(`sheets.formatHints.${props.value}`)}
      </Text>
    </View>
  );
}
