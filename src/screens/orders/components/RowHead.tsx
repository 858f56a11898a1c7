import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useMoney} from '../../../hooks/useMoney';

interface RowHeadProps {
  name: string | undefined;
  lineTotal: string;
  nameLines?: number;
}

/** An order row's first line. Only the name gives way to a large sum. */
export function RowHead({
  name,
  lineTotal,
  nameLines,
}: RowHeadProps): ReactElement {
  const money = useMoney();
  return (
    <View className="flex-row items-start gap-3">
      <Text variant="row" numberOfLines={nameLines} className="flex-1 pt-px">
        {name}
      </Text>
      <Text variant="heading" isFigure>
        {money(lineTotal)}
      </Text>
    </View>
  );
}
