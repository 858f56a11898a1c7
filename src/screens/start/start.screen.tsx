import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Logo} from '../../components/Logo';
import {BareScreen} from '../../components/shell/BareScreen';
import {Skeleton} from '../../components/Skeleton';
import {NewerFormatError} from '../../sync/storage/format';

export function OpeningScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <BareScreen>
      <View
        role="progressbar"
        aria-label={t('common.loading')}
        className="items-center gap-6">
        <Logo size={96} />
        <Skeleton width={96} height={6} />
      </View>
    </BareScreen>
  );
}

export function StorageFailedScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <BareScreen>
      <EmptyState
        icon="database-alert-outline"
        accent="danger"
        title={t('shell.cannotOpenTitle')}
        message={t(
          error instanceof NewerFormatError
            ? 'shell.newerDataMessage'
            : 'shell.cannotOpenMessage',
        )}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </BareScreen>
  );
}

export function OtherTabScreen({
  onUseThisTab,
}: {
  onUseThisTab: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <BareScreen>
      <EmptyState
        icon="tab"
        title={t('shell.otherTabTitle')}
        message={t('shell.otherTabMessage')}
        action={{label: t('shell.useThisTab'), onPress: onUseThisTab}}
      />
    </BareScreen>
  );
}
