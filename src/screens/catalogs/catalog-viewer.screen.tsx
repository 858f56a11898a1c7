import {useIsFocused} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {Catalog} from '../../../models/catalog';
import type {RootRoutes} from '../../../models/navigation';
import {clamp} from '../../../rules/clamp';
import {type Spread, spreadsOf} from '../../../rules/spreads';
import {IconButton} from '../../components/Button';
import {DragSurface} from '../../components/DragSurface';
import {Pager} from '../../components/media/Pager';
import {Screen} from '../../components/shell/Screen';
import {useTheme} from '../../context/theme.context';
import {selectIsBuyerView} from '../../features/orders/buyer-view';
import {selectIsManager} from '../../features/session/session.selectors';
import {useBackButton} from '../../hooks/useBackButton';
import {useLayout} from '../../hooks/useLayout';
import {useAppSelector, useRecord} from '../../hooks/useStore';
import {CurrentOrderPill} from '../order-editor/components/CurrentOrderPill';
import {DraftSwitcher} from '../order-editor/components/DraftSwitcher';
import {SendSheet} from '../sharing/components/SendSheet';
import {CatalogGone} from './components/CatalogGone';
import {FullScreen} from './components/FullScreen';
import {PageBar} from './components/PageBar';
import {SpreadView} from './components/SpreadView';
import {usePageShapes} from './hooks/usePageShapes';

// The address follows only once leafing has stopped, since Safari limits how often it may change.
const SETTLE_MS = 400;

type ViewerProps = NativeStackScreenProps<RootRoutes, 'Catalog'>;

function Viewer({
  catalog,
  route,
  navigation,
}: ViewerProps & {catalog: Catalog}): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const {isCompact} = useLayout();
  const backgroundColor = useTheme().colors.tint.neutral;
  const isFocused = useIsFocused();
  const maySend = !useAppSelector(selectIsBuyerView);
  const {id, title, pages} = catalog;
  const [wanted, setWanted] = useState(
    (Math.floor(Number(route.params.page)) || 1) - 1,
  );
  const [isFullScreen, setFullScreen] = useState(false);
  useBackButton(isFullScreen, setFullScreen);
  const [isSending, setSending] = useState(false);
  const [shapes, onMeasured] = usePageShapes(pages);
  const isLandscape = width > height;
  const spreads = useMemo(
    () => spreadsOf(shapes, isLandscape),
    [shapes, isLandscape],
  );
  const pageIndex = clamp(wanted, 0, pages.length - 1);
  const spreadIndex = spreads.findIndex(spread => spread.includes(pageIndex));
  const spreadAt = (index: number): Spread => spreads[index] ?? [0];

  useEffect(() => {
    const timer = setTimeout(
      () => navigation.setParams({page: String(pageIndex + 1)}),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, pageIndex]);

  const pager = (
    <DragSurface>
      <Pager
        label={title}
        takesFocus={isFocused}
        count={spreads.length}
        index={spreadIndex}
        onIndexChange={index => setWanted(spreadAt(index)[0])}
        renderPage={index => (
          <SpreadView
            spread={spreadAt(index)}
            pages={pages}
            shapes={shapes}
            onMeasured={onMeasured}
          />
        )}
      />
    </DragSurface>
  );
  if (isFullScreen) {
    return (
      <FullScreen onLeave={() => setFullScreen(false)}>{pager}</FullScreen>
    );
  }
  const send = {
    label: t('catalogs.send'),
    icon: 'send-outline',
    onPress: () => setSending(true),
  } as const;
  const enlarge = {
    label: t('catalogs.fullScreen'),
    icon: 'fullscreen',
    onPress: () => setFullScreen(true),
  } as const;
  const actions = maySend ? [send, enlarge] : [enlarge];
  return (
    <Screen title={title} menu={isCompact ? actions : []}>
      <DraftSwitcher />
      <View className="flex-1 py-2" style={{backgroundColor}}>
        {pager}
      </View>
      <PageBar pages={pages} open={spreadAt(spreadIndex)} onChoose={setWanted}>
        {!isCompact &&
          actions.map(action => <IconButton key={action.icon} {...action} />)}
        <View className="shrink">
          <CurrentOrderPill isCompact />
        </View>
      </PageBar>
      {isSending && (
        <SendSheet catalogId={id} onClose={() => setSending(false)} />
      )}
    </Screen>
  );
}

export function CatalogViewerScreen(props: ViewerProps): ReactElement {
  const catalog = useRecord('catalogs', props.route.params.catalogId);
  const isManager = useAppSelector(selectIsManager);
  return catalog?.pages.length && (catalog.active || isManager) ? (
    <Viewer key={catalog.id} catalog={catalog} {...props} />
  ) : (
    <CatalogGone />
  );
}
