import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {type CSSTransitionProperties} from 'react-native-reanimated';
import {ENTITIES} from '../../../models/entities';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {BareScreen} from '../../components/shell/BareScreen';
import {Text} from '../../components/Text';
import {useTheme} from '../../context/theme.context';
import {
  selectMediaStage,
  selectMediaStatus,
} from '../../features/media/media.slice';
import {type Progress, syncRequested} from '../../features/sync/sync.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {wordFailure} from '../../utils/wording';
import {SignOutButton} from '../settings/components/SignOutButton';
import {ProgressLine} from './components/ProgressLine';

const DATA_SHARE = 0.75;

const shareOf = ({done, total}: Progress): number => done / Math.max(total, 1);

const RISE: CSSTransitionProperties = {
  transitionProperty: 'height',
  transitionDuration: 300,
};

/** Counts the data in, then the media, which nobody has to wait for. */
export function FirstSyncScreen({onDone}: {onDone: () => void}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {progress, failure, isRunning} = useAppSelector(state => state.sync);
  const hasBook = useAppSelector(state => state.book.isComplete);
  const media = useAppSelector(selectMediaStatus);
  const stage = useAppSelector(selectMediaStage) ?? 'downloading';
  const isOver = hasBook && (stage !== 'downloading' || failure !== undefined);
  useEffect(() => {
    if (isOver) {
      onDone();
    }
  }, [isOver, onDone]);

  const lines = ENTITIES.flatMap(entity =>
    progress?.[entity].total ? [{entity, ...progress[entity]}] : [],
  );
  const sum = (part: 'done' | 'total'): number =>
    lines.reduce((all, line) => all + line[part], 0);
  const share =
    shareOf({done: sum('done'), total: sum('total')}) * DATA_SHARE +
    (media ? shareOf(media) * (1 - DATA_SHARE) : 0);
  const percent = Math.floor(share * 100);
  const accent = failure ? 'danger' : 'primary';
  const fill = {
    height: `${percent}%` as const,
    backgroundColor: colors.tint[accent],
  };

  return (
    <BareScreen backdrop={<Animated.View style={[styles.fill, RISE, fill]} />}>
      <Card isLarge className="gap-4 p-6">
        <View className="items-center gap-2">
          <IconTile
            name={failure ? 'cloud-off-outline' : 'cloud-download-outline'}
            size={64}
            accent={accent}
          />
          <Text variant="heading" role="heading" className="pt-1 text-center">
            {t(failure ? 'sync.firstFailed' : 'sync.firstTitle')}
          </Text>
          <Text variant="display" tone={accent} isFigure>
            {t('sync.percent', {percent})}
          </Text>
        </View>
        <ProgressBar
          label={t('sync.firstTitle')}
          share={share}
          accent={accent}
        />
        <View className="gap-2">
          {lines.map(({entity, ...counts}) => (
            <ProgressLine
              key={entity}
              label={t(`entities.${entity}_other`)}
              {...counts}
            />
          ))}
          {media && media.total > 0 && (
            <ProgressLine label={t('media.title')} {...media} />
          )}
        </View>
        {hasBook && media?.isDownloading && (
          <>
            <Button label={t('media.startSelling')} onPress={onDone} />
            <Text variant="small" tone="muted" className="text-center">
              {t('media.startSellingHint')}
            </Text>
          </>
        )}
        {failure && (
          <>
            <Text tone="muted" className="text-center">
              {wordFailure(failure)}
            </Text>
            <Button
              label={t('common.retry')}
              isBusy={isRunning}
              onPress={() => dispatch(syncRequested())}
            />
            <SignOutButton kind="plain" />
          </>
        )}
      </Card>
    </BareScreen>
  );
}

const styles = StyleSheet.create({
  fill: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
