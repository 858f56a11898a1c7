import {type ReactElement, useReducer, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {FootBar} from '../../components/FootBar';
import {Page, Panes} from '../../components/Page';
import {Screen} from '../../components/shell/Screen';
import type {CameraFault} from '../../device/scanning';
import type {Scan} from '../../features/orders/scanning';
import {useLayout} from '../../hooks/useLayout';
import {CurrentOrderPill} from '../order-editor/components/CurrentOrderPill';
import {DraftSwitcher} from '../order-editor/components/DraftSwitcher';
import {CodeEntry} from './components/CodeEntry';
import {Flash} from './components/Flash';
import {HandheldScans} from './components/HandheldScans';
import {LastScan} from './components/LastScan';
import {LatestRows} from './components/LatestRows';
import {Viewfinder} from './components/Viewfinder';
import {useScan} from './useScan';
import {wordMiss} from './word-miss';

const RESULTS_WIDTH = 420;

interface Tally {
  count: number;
  last?: Scan;
}

const tally = ({count}: Tally, last: Scan): Tally => ({count: count + 1, last});

export function ScannerScreen(): ReactElement {
  const {t} = useTranslation();
  const {isWide, isCompact} = useLayout();
  const [{count, last}, show] = useReducer(tally, {count: 0});
  const [typing, setTyping] = useState<{
    fault?: CameraFault;
    afterScans?: number;
  }>();
  const scan = useScan(show);

  // On a phone, the next scan takes the room of the camera's notice.
  const isFaultShown = !isCompact || typing?.afterScans === count;
  const reader = (
    <View className="m-4 flex-1">
      {typing ? (
        <CodeEntry
          fault={isFaultShown ? typing.fault : undefined}
          onCode={scan}
        />
      ) : (
        <>
          <Viewfinder
            onCode={scan}
            onFault={fault => setTyping({fault, afterScans: count})}
          />
          {last && <Flash key={count} isHit={!wordMiss(last)} />}
        </>
      )}
    </View>
  );
  const lastScan = (
    <View role="region" aria-label={t('scanner.lastScan')} aria-live="polite">
      <LastScan scan={last} />
    </View>
  );
  // On a phone, a second row of buttons would push the keypad out of sight.
  const ModeButton = isCompact ? IconButton : Button;
  const foot = (
    <FootBar>
      <View className="flex-row justify-between gap-2">
        <ModeButton
          label={t(typing ? 'scanner.useCamera' : 'scanner.typeCode')}
          icon={typing ? 'camera-outline' : 'dialpad'}
          kind="tinted"
          isSmall
          onPress={() => setTyping(typing ? undefined : {})}
        />
        <View className="shrink">
          <CurrentOrderPill isCompact />
        </View>
      </View>
    </FootBar>
  );

  return (
    <Screen title={t('scanner.title')}>
      <HandheldScans onCode={scan}>
        <DraftSwitcher />
        <Panes
          fixed="end"
          width={RESULTS_WIDTH}
          start={reader}
          end={
            isWide && (
              <>
                <Page>
                  {lastScan}
                  <LatestRows />
                </Page>
                {foot}
              </>
            )
          }
        />
        {!isWide && (
          <>
            <View className="px-4 pb-3">{lastScan}</View>
            {foot}
          </>
        )}
      </HandheldScans>
    </Screen>
  );
}
