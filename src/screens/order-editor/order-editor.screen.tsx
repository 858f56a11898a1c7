import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {Order} from '../../../models/order';
import type {MenuAction} from '../../components/OverflowMenu';
import {Panes} from '../../components/Page';
import {Segments} from '../../components/Segments';
import {Screen} from '../../components/shell/Screen';
import {useOverlays} from '../../context/overlays.context';
import {draftChosen} from '../../features/orders/current-order.slice';
import {deleteDraft} from '../../features/orders/orders.thunks';
import {useAttempt} from '../../hooks/useAttempt';
import {useLayout} from '../../hooks/useLayout';
import {useAppDispatch} from '../../hooks/useStore';
import {ProductBrowser} from '../products/components/ProductBrowser';
import {CurrentOrderPill} from './components/CurrentOrderPill';
import {DraftPane} from './components/DraftPane';
import {DraftSwitcher} from './components/DraftSwitcher';

const ORDER_PANE_WIDTH = 450;
const PANES = ['products', 'order'] as const;

/** With room for one pane only, the products and the order take turns. */
function OnePane({draft, width}: {draft: Order; width: number}): ReactElement {
  const {t} = useTranslation();
  const [pane, setPane] = useState<(typeof PANES)[number]>(
    draft.lines.length > 0 ? 'order' : 'products',
  );
  return (
    <>
      <View className="px-4 pt-3">
        <Segments
          label={t(`editor.title.${draft.type}`)}
          choices={PANES.map(value => ({
            value,
            label: t(`editor.panes.${value}`),
          }))}
          value={pane}
          onChange={setPane}
        />
      </View>
      {pane === 'order' ? (
        <DraftPane saved={draft} />
      ) : (
        <>
          <ProductBrowser width={width} />
          <CurrentOrderPill onReview={() => setPane('order')} />
        </>
      )}
    </>
  );
}

export function OrderEditorScreen({draft}: {draft: Order}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const {confirm} = useOverlays();
  const {isWide} = useLayout();
  const {width} = useWindowDimensions();
  const {id} = draft;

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
    {
      label: t('editor.deleteDraft'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: askToDelete,
    },
  ];

  return (
    <Screen title={t(`editor.title.${draft.type}`)} menu={menu}>
      <DraftSwitcher onSwitch={show} />
      {isWide ? (
        <Panes
          fixed="end"
          width={ORDER_PANE_WIDTH}
          start={<ProductBrowser width={width - ORDER_PANE_WIDTH} />}
          end={<DraftPane key={id} saved={draft} />}
        />
      ) : (
        <OnePane key={id} draft={draft} width={width} />
      )}
    </Screen>
  );
}
