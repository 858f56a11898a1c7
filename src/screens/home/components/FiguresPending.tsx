import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Skeleton} from '../../../components/Skeleton';
import {useLayout} from '../../../hooks/useLayout';
import {RADII} from '../../../utils/theme';
import {wordFailure} from '../../../utils/wording';
import type {ShownFigures} from '../useFigures';
import {CardRow} from './CardRow';

const ROW_HEIGHTS = [134, 310];

function FiguresSkeleton(): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {ROW_HEIGHTS.map(height => (
        <CardRow key={height} shares={isWide && [3, 2]}>
          <Skeleton height={height} radius={RADII.largeCard} />
          <Skeleton height={height} radius={RADII.largeCard} />
        </CardRow>
      ))}
    </View>
  );
}

/** Stands in for figures that are on their way, or that could not be had. */
export function FiguresPending({failure, retry}: ShownFigures): ReactElement {
  const {t} = useTranslation();
  if (!failure) {
    return <FiguresSkeleton />;
  }
  const action = {label: t('common.retry'), onPress: retry};
  return (
    <Card isLarge className="grow">
      {failure.code === 'offline' ? (
        <EmptyState
          icon="cloud-off-outline"
          accent="neutral"
          title={t('home.offlineTitle')}
          message={t('home.offlineMessage')}
          action={action}
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          accent="danger"
          title={t('home.failedTitle')}
          message={wordFailure(failure)}
          action={action}
        />
      )}
    </Card>
  );
}
