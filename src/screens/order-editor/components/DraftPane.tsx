import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type FlatList, StyleSheet, View} from 'react-native';
import type {Order, OrderLine} from '../../../../models/order';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {FootBar} from '../../../components/FootBar';
import {List} from '../../../components/List';
import {useDevice} from '../../../context/device.context';
import {useOverlays} from '../../../context/overlays.context';
import {editDraft, submitDraft} from '../../../features/orders/orders.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import {usePricedToday} from '../../../hooks/useCurrentOrder';
import {ConvertButton} from '../../orders/components/ConvertButton';
import {Totals} from '../../orders/components/Totals';
import {DraftHeader} from './DraftHeader';
import {DraftNotices} from './DraftNotices';
import {DraftRow} from './DraftRow';

const keyOf = (row: OrderLine): string => row.productId;

/** The order being written: its header, its rows, and its total above Save and Submit. */
export function DraftPane({saved}: {saved: Order}): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const {notifications} = useDevice();
  const {toast} = useOverlays();
  const draft = usePricedToday(saved);
  const {id: orderId} = draft;
  const [wasBlocked, setBlocked] = useState(false);
  const list = useRef<FlatList<OrderLine>>(null);
  // The row just added is the one that the rep wants to see.
  const newestFirst = useMemo(() => [...draft.lines].reverse(), [draft.lines]);
  const renderRow = useCallback(
    (row: OrderLine) => <DraftRow orderId={orderId} row={row} />,
    [orderId],
  );

  const save = (): Promise<void> =>
    attempt(
      editDraft(orderId, same => same),
      () => {
        toast({message: t('editor.draftSaved')});
        navigation.goBack();
      },
    );

  const submit = (): Promise<void> =>
    attempt(submitDraft(orderId), blockers => {
      if (blockers.length === 0) {
        // The moment at which being told of the result is plainly of use.
        notifications.askPermission();
      } else {
        setBlocked(true);
        list.current?.scrollToOffset({offset: 0});
      }
    });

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
          </View>
        }
        empty={
          <EmptyState
            icon="cart-outline"
            title={t('editor.emptyTitle')}
            message={t('editor.emptyMessage')}
          />
        }
      />
      <FootBar>
        <Totals order={draft} />
        <View className="flex-row gap-3">
          <Button label={t('editor.saveDraft')} kind="tinted" onPress={save} />
          <Button
            label={t('editor.submit')}
            icon="send"
            grow
            onPress={submit}
          />
        </View>
      </FootBar>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {paddingBottom: 12},
});
