import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Difference} from '../../../../models/spreadsheets';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useMoney} from '../../../hooks/useMoney';
import {formatDay} from '../../../utils/format';

export interface ReportEntry {
  id: string;
  row: number;
  title?: string;
  message?: string;
  differences?: Difference[];
}

/** A record with what the import does to it, or a skipped row with the cause. */
export function ReportRow({entry}: {entry: ReportEntry}): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const {row, title, message, differences = []} = entry;

  function describe({column, from, to}: Difference): string {
    function word(value: string): string {
      switch (value && column) {
        case '':
          return t('sheets.import.empty');
        case 'price':
          return money(value);
        case 'date':
          return formatDay(value);
        case 'active':
          return t(`sheets.import.${value === 'true' ? 'yes' : 'no'}`);
        default:
          return value;
      }
    }
    const values = from === undefined ? [to] : [from, to];
    return `${t(`sheets.columns.${column}`)}: ${values.map(word).join(' → ')}`;
  }

  // A new record's name is in its title.
  const shown = differences.filter(it => it.column !== 'name' || it.from);
  return (
    <Card className="flex-row gap-3 px-4 py-3">
      <Text variant="smallBold" tone="muted" className="min-w-16">
        {t('sheets.import.row', {row})}
      </Text>
      <View className="flex-1">
        {title ? <Text variant="row">{title}</Text> : null}
        <Text variant="small" tone={message ? 'text' : 'muted'}>
          {message ?? shown.map(describe).join(' · ')}
        </Text>
      </View>
    </Card>
  );
}
