import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Signature} from '../../../../models/order';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {formatMoment} from '../../../utils/format';
import {SignatureInk} from './SignatureInk';

export function SignatureCard({
  signature: {name, path, signedAt},
}: {
  signature: Signature;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card className="flex-row items-center gap-4 p-3">
      <View className="w-44">
        <SignatureInk path={path} />
      </View>
      <View className="flex-1">
        <Text variant="row">
          {name ? t('signature.signedBy', {name}) : t('signature.signed')}
        </Text>
        <Text variant="small" tone="muted">
          {formatMoment(signedAt)}
        </Text>
      </View>
    </Card>
  );
}
