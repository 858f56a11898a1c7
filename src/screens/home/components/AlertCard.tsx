import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TouchableCard} from '../../../components/Card';
import {type IconName, IconTile} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {Accent} from '../../../utils/theme';

const LOOKS = {
  returned: {icon: 'alert-circle-outline', accent: 'danger'},
  buyerQuote: {icon: 'file-document-outline', accent: 'success'},
  failedMail: {icon: 'email-alert-outline', accent: 'warning'},
  desk: {icon: 'inbox-arrow-down-outline', accent: 'warning'},
  draft: {icon: 'pencil-outline', accent: 'primary'},
} satisfies Record<string, {icon: IconName; accent: Accent}>;

export type AlertKind = keyof typeof LOOKS;

interface AlertCardProps {
  kind: AlertKind;
  title: string;
  detail?: string;
  onPress: () => void;
}

export function AlertCard({
  kind,
  title,
  detail,
  onPress,
}: AlertCardProps): ReactElement {
  const {t} = useTranslation();
  const {icon, accent} = LOOKS[kind];
  return (
    <TouchableCard onPress={onPress} style={styles.alert}>
      <IconTile name={icon} accent={accent} />
      <View className="shrink">
        <Text variant="label" tone={accent} numberOfLines={1}>
          {t(`home.alerts.${kind}`)}
        </Text>
        <Text variant="row" numberOfLines={1}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    maxWidth: 290,
    padding: 12,
    paddingRight: 16,
  },
});
