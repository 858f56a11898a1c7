import {
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {memo, type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {OrderType} from '../../../models/order';
import {IconButton} from '../../components/Button';
import type {MenuAction} from '../../components/OverflowMenu';
import {Panes} from '../../components/Page';
import {Segments} from '../../components/Segments';
import {Screen} from '../../components/shell/Screen';
import {SkeletonRows} from '../../components/Skeleton';
import {useOverlays} from '../../context/overlays.context';
import {draftChosen} from '../../features/orders/current-order.slice';
import {selectOrder} from '../../features/orders/orders.selectors';
import {deleteDraft} from '../../features/orders/orders.thunks';
import {useAttempt} from '../../hooks/useAttempt';
import {useIsFirstFrame} from '../../hooks/useIsFirstFrame';
import {useLayout} from '../../hooks/useLayout';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {PdfSheet} from '../documents/components/PdfSheet';
import {ProductBrowser} from '../products/components/ProductBrowser';
import {HandheldScans} from '../scanner/components/HandheldScans';
import {useToastedScan} from '../scanner/useToastedScan';
import {CurrentOrderPill} from './components/CurrentOrderPill';
import {DraftPane} from './components/DraftPane';
import {DraftSwitcher} from './components/DraftSwitcher';
import {PasteSheet} from './components/PasteSheet';

const ORDER_PANE_WIDTH = 450;
const PANES = ['products', 'order'] as const;

type Pane = (typeof PANES)[number];

interface EditorProps {
  id: string;
  type: OrderType;
}

const ProductsPane = memo(function Products({
  width,
}: {
  width: number;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // The order is what was asked for, so it comes first.
  if (useIsFirstFrame()) {
    return (
      <View className="p-4">
        <SkeletonRows count={3} />
      </View>
    );
  }
  return (
    <ProductBrowser width={width}>
      <IconButton
        label={t('editor.fromCatalog')}
        icon="book-open-page-variant-outline"
        kind="tinted"
        onPress={() => navigation.navigate('Catalogs')}
      />
    </ProductBrowser>
  );
});

/** With room for one pane only, the products and the order take turns. */
function OnePane(
  props: Record<Pane, ReactElement> & EditorProps,
): ReactElement {
  const {t} = useTranslation();
  const {params} = useRoute();
  const hasRows = useAppSelector(state =>
    Boolean(selectOrder(state, props.id)?.lines.length),
  );
  const [pane, setPane] = useState<Pane>(hasRows ? 'order' : 'products');
  // Review on a screen above, such as Scanner, comes back here with new params.
  const [seenParams, setSeenParams] = useState(params);
  if (params !== seenParams) {
    setSeenParams(params);
    setPane('order');
  }
  return (
    <>
      <View className="px-4 pt-3">
        <Segments
          label={t(`editor.title.${props.type}`)}
          choices={PANES.map(value => ({
            value,
            label: t(`editor.panes.${value}`),
          }))}
          value={pane}
          onChange={setPane}
        />
      </View>
      {pane === 'order' ? (
        props.order
      ) : (
        <>
          {props.products}
          <CurrentOrderPill onReview={() => setPane('order')} />
        </>
      )}
    </>
  );
}

/** It is not handed the draft, so that a scan redraws only the pane with the rows. */
export const OrderEditorScreen = memo(function Editor({
  id,
  type,
}: EditorProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const {confirm} = useOverlays();
  const {isWide} = useLayout();
  const {width} = useWindowDimensions();
  const scan = useToastedScan();
  const [sheet, setSheet] = useState<'paste' | 'pdf'>();
  const printed = useAppSelector(state =>
    sheet === 'pdf' ? selectOrder(state, id) : undefined,
  );
  const paste = (): void => setSheet('paste');
  const closeSheet = (): void => setSheet(undefined);

  useFocusEffect(
    useCallback(() => {
      dispatch(draftChosen(id));
    }, [dispatch, id]),
  );
  const show = useCallback(
    (orderId: string) => navigation.navigate('Order', {orderId}),
    [navigation],
  );

  async function askToDelete(): Promise<void> {
    const isSure = await confirm({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isSure) {
      navigation.goBack();
      await attempt(deleteDraft(id));
    }
  }
  const menu: MenuAction[] = [
    {label: t('paste.title'), icon: 'content-paste', onPress: paste},
    {
      label: t('documents.shareOrPrint'),
      icon: 'file-pdf-box',
      onPress: () => setSheet('pdf'),
    },
    {
      label: t('editor.deleteDraft'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: askToDelete,
    },
  ];

  const products = (
    <ProductsPane width={isWide ? width - ORDER_PANE_WIDTH : width} />
  );
  const order = <DraftPane key={id} orderId={id} onPaste={paste} />;
  return (
    <Screen title={t(`editor.title.${type}`)} menu={menu}>
      <HandheldScans onCode={scan}>
        <DraftSwitcher onSwitch={show} />
        {isWide ? (
          <Panes
            fixed="end"
            width={ORDER_PANE_WIDTH}
            start={products}
            end={order}
          />
        ) : (
          <OnePane
            key={id}
            id={id}
            type={type}
            products={products}
            order={order}
          />
        )}
      </HandheldScans>
      {sheet === 'paste' && <PasteSheet orderId={id} onClose={closeSheet} />}
      {printed && <PdfSheet order={printed} onClose={closeSheet} />}
    </Screen>
  );
});
