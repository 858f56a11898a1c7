import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {selectIsOnline} from '../../../features/sync/sync.slice';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {useHandOver} from '../hooks/useHandOver';
import {HandOverSheet} from './HandOverSheet';

/** The orders that accounting has not had yet, and the way to export them. */
export function HandOverCard(): ReactElement {
  const {t} = useTranslation();
  const money = useMoney();
  const isOnline = useAppSelector(selectIsOnline);
  const desk = useHandOver();
  const [isOpen, setOpen] = useState(false);
  const {orderCount: count = 0, total = ''} = desk.handOver?.waiting ?? {};

  function describe(): string {
    if (!isOnline || desk.failure) {
      return t(`sheets.handOver.${isOnline ? 'unknown' : 'offline'}`);
    }
    if (!desk.handOver) {
      return t('common.loading');
    }
    return count > 0
      ? t('sheets.handOver.orders', {count, total: money(total)})
      : t('sheets.handOver.none');
  }

  return (
    <Card className="flex-row items-center gap-3 py-2 pl-4 pr-2">
      <View className="flex-1">
        <Text variant="smallBold">{t('sheets.handOver.title')}</Text>
        <Text variant="small" tone="muted">
          {describe()}
        </Text>
      </View>
      <Button
        label={t(`sheets.handOver.${count > 0 ? 'open' : 'openBatches'}`)}
        kind={count > 0 ? 'filled' : 'tinted'}
        isSmall
        onPress={() => setOpen(true)}
      />
      {(isOpen || desk.undelivered) && (
        <HandOverSheet
          desk={desk}
          waiting={describe()}
          onClose={() => {
            setOpen(false);
            desk.forgetUndelivered();
          }}
        />
      )}
    </Card>
  );
}
