import {type ReactElement, useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type FlatList, StyleSheet, View} from 'react-native';
import type {Order, OrderLine} from '../../../../models/order';
import {EmptyState} from '../../../components/EmptyState';
import {FootBar} from '../../../components/FootBar';
import {List} from '../../../components/List';
import {useCurrentSale, usePricedToday} from '../../../hooks/useCurrentOrder';
import {useRecord} from '../../../hooks/useStore';
import {ConvertButton} from '../../orders/components/ConvertButton';
import {Totals} from '../../orders/components/Totals';
import {DraftActions} from './DraftActions';
import {DraftHeader} from './DraftHeader';
import {DraftNotices} from './DraftNotices';
import {DraftRow} from './DraftRow';
import {Minimums} from './Minimums';
import {ReorderNotice} from './ReorderNotice';
import {ReorderOffer} from './ReorderOffer';
import {RowNoteSheet} from './RowNoteSheet';
import {SignatureSheet} from './SignatureSheet';

const keyOf = (row: OrderLine): string => row.productId;

interface DraftPaneProps {
  orderId: string;
  onPaste: () => void;
}

function Contents({
  orderId,
  saved,
  onPaste,
}: DraftPaneProps & {saved: Order}): ReactElement {
  const {t} = useTranslation();
  const draft = usePricedToday(saved);
  const sale = useCurrentSale();
  const [wasBlocked, setBlocked] = useState(false);
  const [isSigning, setSigning] = useState(false);
  const [noted, setNoted] = useState<OrderLine>();
  const list = useRef<FlatList<OrderLine>>(null);
  // The row just added is the one that the rep wants to see.
  const newestFirst = useMemo(() => [...draft.lines].reverse(), [draft.lines]);
  const renderRow = useCallback(
    (row: OrderLine) => (
      <DraftRow orderId={orderId} row={row} sale={sale} onEditNote={setNoted} />
    ),
    [orderId, sale],
  );
  const sign = useCallback(() => setSigning(true), []);
  const showBlockers = useCallback(() => {
    setBlocked(true);
    list.current?.scrollToOffset({offset: 0});
  }, []);

  return (
    <View role="region" aria-label={t('editor.panes.order')} className="flex-1">
      <List
        ref={list}
        items={newestFirst}
        keyExtractor={keyOf}
        renderRow={renderRow}
        initialNumToRender={5}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={
          <View className="gap-2 pt-1">
            <DraftHeader draft={draft} />
            <ConvertButton quote={draft} />
            <DraftNotices
              saved={saved}
              priced={draft}
              wasBlocked={wasBlocked}
            />
            <ReorderNotice orderId={orderId} />
            <Minimums draft={draft} />
            {draft.lines.length === 0 && <ReorderOffer orderId={orderId} />}
          </View>
        }
        empty={
          <EmptyState
            icon="cart-outline"
            title={t('editor.emptyTitle')}
            message={t('editor.emptyMessage')}
            action={{
              label: t('paste.title'),
              icon: 'content-paste',
              onPress: onPaste,
            }}
          />
        }
      />
      <FootBar>
        <Totals order={draft} />
        <DraftActions
          orderId={orderId}
          isSigned={draft.signature !== undefined}
          onSign={sign}
          onBlocked={showBlockers}
        />
      </FootBar>
      {isSigning && (
        // A scan can change the order under the buyer's pen; then they sign afresh.
        <SignatureSheet
          key={draft.total}
          draft={draft}
          onClose={() => setSigning(false)}
        />
      )}
      {noted && (
        <RowNoteSheet
          orderId={orderId}
          row={noted}
          onClose={() => setNoted(undefined)}
        />
      )}
    </View>
  );
}

/** The order being written: its header, its rows, and its total above Save and Submit. */
export function DraftPane(props: DraftPaneProps): ReactElement | null {
  const saved = useRecord('orders', props.orderId);
  return saved ? <Contents {...props} saved={saved} /> : null;
}

const styles = StyleSheet.create({
  rows: {paddingBottom: 12},
});
