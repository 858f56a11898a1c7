import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Customer} from '../../../../models/customer';
import {Badge} from '../../../components/Badge';
import {Text} from '../../../components/Text';
import {selectPinGap} from '../../../features/map/pins.selectors';
import {useAppSelector} from '../../../hooks/useStore';

interface LocationTagProps {
  customer: Customer;
  /** Adds what to do about it. */
  isExplained?: boolean;
}

/** Shows only on a customer that has no pin. */
export function LocationTag({
  customer,
  isExplained,
}: LocationTagProps): ReactElement | null {
  const {t} = useTranslation();
  const gap = useAppSelector(state => selectPinGap(state, customer));
  if (!gap) {
    return null;
  }
  return (
    <View className="items-start gap-1">
      <Badge
        label={t(`map.gaps.${gap}`)}
        accent={gap === 'unknown' ? 'warning' : 'neutral'}
      />
      {isExplained && (
        <Text variant="small" tone="muted">
          {t(`map.gapHints.${gap}`)}
        </Text>
      )}
    </View>
  );
}
