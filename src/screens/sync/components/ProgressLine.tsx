import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {Progress} from '../../../features/sync/sync.slice';

export function ProgressLine({
  label,
  done,
  total,
}: Progress & {label: string}): ReactElement {
  const {t} = useTranslation();
  const isDone = done >= total;
  return (
    <View className="flex-row items-center gap-2">
      <Icon
        name={isDone ? 'check-circle' : 'circle-outline'}
        size={16}
        tone={isDone ? 'success' : 'muted'}
      />
      <Text variant="smallBold" className="flex-1">
        {label}
      </Text>
      <Text variant="small" tone="muted" isFigure>
        {t('sync.progress', {done, total})}
      </Text>
    </View>
  );
}
