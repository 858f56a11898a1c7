import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {OrderLine} from '../../../../models/order';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';

export const RowNote = ({row}: {row: OrderLine}): ReactElement | null =>
  row.note ? (
    <View className="flex-row items-center gap-1.5">
      <Icon name="note-text-outline" size={16} tone="soft" />
      <Text variant="small" tone="soft" className="flex-1">
        {row.note}
      </Text>
    </View>
  ) : null;
