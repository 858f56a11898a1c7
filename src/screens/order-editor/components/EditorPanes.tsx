import {useNavigation, useRoute} from '@react-navigation/native';
import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {OrderType} from '../../../../models/order';
import {IconButton} from '../../../components/Button';
import {Panes} from '../../../components/Page';
import {Segments} from '../../../components/Segments';
import {SkeletonRows} from '../../../components/Skeleton';
import {selectOrder} from '../../../features/orders/orders.selectors';
import {useIsFirstFrame} from '../../../hooks/useIsFirstFrame';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {ProductBrowser} from '../../products/components/ProductBrowser';
import {CurrentOrderPill} from './CurrentOrderPill';
import {DraftPane} from './DraftPane';

const ORDER_PANE_WIDTH = 450;

type Pane = 'products' | 'order';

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

/** Which pane a narrow screen shows. */
function usePane(id: string): [Pane, (pane: Pane) => void] {
  const {params} = useRoute();
  const {isWide} = useLayout();
  const hasRows = useAppSelector(state =>
    Boolean(selectOrder(state, id)?.lines.length),
  );
  const first: Pane = hasRows || isWide ? 'order' : 'products';
  const [shown, setShown] = useState({id, params, pane: first});
  const show = (pane: Pane): void => setShown({id, params, pane});
  if (id !== shown.id) {
    show(first);
  } else if (params !== shown.params || (isWide && shown.pane !== 'order')) {
    // Review on a screen above comes back with new params, and a turn must not close the order's sheets.
    show('order');
  }
  return [shown.pane, show];
}

interface EditorPanesProps {
  id: string;
  type: OrderType;
  onPaste: () => void;
}

/** The products beside the order or, with room for one pane only, taking turns with it. */
export function EditorPanes({
  id,
  type,
  onPaste,
}: EditorPanesProps): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const {width} = useWindowDimensions();
  const [pane, show] = usePane(id);
  return (
    <>
      {!isWide && (
        <View className="px-4 pt-3">
          <Segments<Pane>
            label={t(`editor.title.${type}`)}
            choices={[
              {value: 'products', label: t('editor.panes.products')},
              {value: 'order', label: t(`orders.types.${type}`)},
            ]}
            value={pane}
            onChange={show}
          />
        </View>
      )}
      <Panes
        fixed="end"
        width={ORDER_PANE_WIDTH}
        start={
          (isWide || pane === 'products') && (
            <ProductsPane width={isWide ? width - ORDER_PANE_WIDTH : width} />
          )
        }
        end={
          pane === 'order' && (
            <DraftPane key={id} orderId={id} onPaste={onPaste} />
          )
        }
      />
      {pane === 'products' && (
        <CurrentOrderPill onReview={() => show('order')} />
      )}
    </>
  );
}
