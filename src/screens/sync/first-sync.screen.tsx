import type {ReactElement} from 'react';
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
import {syncRequested} from '../../features/sync/sync.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {wordFailure} from '../../utils/wording';
import {SignOutButton} from '../settings/components/SignOutButton';
import {ProgressLine} from './components/ProgressLine';

const RISE: CSSTransitionProperties = {
  transitionProperty: 'height',
  transitionDuration: 300,
};

export function FirstSyncScreen(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const {progress, failure, isRunning} = useAppSelector(state => state.sync);
  const lines = ENTITIES.flatMap(entity =>
    progress?.[entity].total ? [{entity, ...progress[entity]}] : [],
  );
  const sum = (part: 'done' | 'total'): number =>
    lines.reduce((all, line) => all + line[part], 0);
  const share = sum('done') / Math.max(sum('total'), 1);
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
        </View>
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
