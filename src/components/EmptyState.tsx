import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Accent} from '../utils/theme';
import {type Action, Button} from './Button';
import {type IconName, IconTile} from './Icon';
import {Text} from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  accent?: Accent;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  accent,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 p-6">
      <IconTile name={icon} size={72} accent={accent} />
      <Text variant="heading" className="pt-1 text-center">
        {title}
      </Text>
      <Text tone="muted" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

export function NoMatches(): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      accent="neutral"
      title={t('common.noMatches')}
      message={t('common.noMatchesHint')}
    />
  );
}

const styles = StyleSheet.create({
  message: {maxWidth: 380, marginBottom: 4, textAlign: 'center'},
});
