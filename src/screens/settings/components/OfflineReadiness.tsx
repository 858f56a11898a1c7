import {Fragment, type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {Skeleton} from '../../../components/Skeleton';
import {useDevice} from '../../../context/device.context';
import type {OfflineGap} from '../../../device/device';

const RECHECK_MS = 2000;

export function OfflineReadiness(): ReactElement {
  const {t} = useTranslation();
  const device = useDevice();
  const [gaps, setGaps] = useState<OfflineGap[]>();

  useEffect(() => {
    // Only the download closes by itself, so only it is worth asking about again.
    if (gaps && !gaps.includes('download')) {
      return undefined;
    }
    const timer = setTimeout(
      () => device.findOfflineGaps().then(setGaps),
      gaps ? RECHECK_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [device, gaps]);

  if (!gaps) {
    return (
      <View className="p-4">
        <Skeleton height={32} />
      </View>
    );
  }
  return (
    <>
      {gaps.length === 0 && (
        <Row
          icon="check-decagram-outline"
          accent="success"
          title={t('settings.ready')}
          detail={t('settings.readyDetail')}
        />
      )}
      {gaps.map((gap, index) => (
        <Fragment key={gap}>
          {index > 0 && <Divider />}
          <Row
            icon="alert-outline"
            accent="warning"
            title={t(`settings.gaps.${gap}`)}
            detail={t(`settings.gapDetails.${gap}`)}
          />
        </Fragment>
      ))}
    </>
  );
}
