import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MEGABYTE} from '../../../../rules/media';
import {RowGroup, Section} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import {Row, Toggle} from '../../../components/Row';
import {Skeleton} from '../../../components/Skeleton';
import {
  type MediaStage,
  selectMediaStage,
  selectMediaStatus,
} from '../../../features/media/media.slice';
import {settingsChanged} from '../../../features/settings/settings.slice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {i18n} from '../../../locales';
import type {Accent} from '../../../utils/theme';

const LOOKS: Record<MediaStage, {icon: IconName; accent: Accent}> = {
  none: {icon: 'image-multiple-outline', accent: 'neutral'},
  complete: {icon: 'image-check-outline', accent: 'success'},
  downloading: {icon: 'cloud-download-outline', accent: 'primary'},
  diskFull: {icon: 'harddisk-remove', accent: 'danger'},
  offline: {icon: 'cloud-off-outline', accent: 'warning'},
  noWifi: {icon: 'wifi-off', accent: 'warning'},
  failed: {icon: 'image-sync-outline', accent: 'warning'},
};

function wordSize(bytes: number): string {
  const megabytes = bytes / MEGABYTE;
  return megabytes < 1000
    ? i18n.t('media.megabytes', {size: Math.ceil(megabytes)})
    : i18n.t('media.gigabytes', {size: Math.round(megabytes / 102.4) / 10});
}

function StockRow(): ReactElement {
  const {t} = useTranslation();
  const status = useAppSelector(selectMediaStatus);
  const stage = useAppSelector(selectMediaStage);
  if (!status || !stage) {
    return (
      <View className="p-4">
        <Skeleton height={32} />
      </View>
    );
  }
  const {done, total, bytes} = status;
  const size = wordSize(bytes);
  return (
    <>
      <Row
        {...LOOKS[stage]}
        title={t(`media.stages.${stage}`)}
        detail={total > 0 ? t('media.counted', {done, count: total, size}) : ''}
      />
      {stage === 'downloading' && (
        <View className="px-4 pb-3">
          <ProgressBar label={t('media.title')} share={done / total} />
        </View>
      )}
    </>
  );
}

export function MediaSettings(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => state.settings.isWifiOnly);
  return (
    <Section title={t('media.title')}>
      <RowGroup>
        <StockRow />
        <Row
          icon="wifi"
          title={t('media.wifiOnly')}
          detail={t('media.wifiOnlyDetail')}>
          <Toggle
            label={t('media.wifiOnly')}
            isOn={isOn}
            onChange={isWifiOnly => dispatch(settingsChanged({isWifiOnly}))}
          />
        </Row>
      </RowGroup>
    </Section>
  );
}
