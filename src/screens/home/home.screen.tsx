import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, type ScrollView, StyleSheet} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {type Action, Button} from '../../components/Button';
import {Page} from '../../components/Page';
import {Screen} from '../../components/shell/Screen';
import {useTheme} from '../../context/theme.context';
import {useLayout} from '../../hooks/useLayout';
import {useAppDispatch} from '../../hooks/useStore';
import {synchronize} from '../../sync/synchronize';
import {SIZES} from '../../utils/theme';
import {SetupChecklist} from '../admin/components/SetupChecklist';
import {NewDraftSheet} from '../order-editor/components/NewDraftSheet';
import {AlertStrip} from './components/AlertStrip';
import {SalesPanel} from './components/SalesPanel';

const WIDEST = 1400;

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isWide} = useLayout();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isRefreshing, setRefreshing] = useState(false);
  const [isStarting, setStarting] = useState(false);
  const page = useRef<ScrollView>(null);
  const scrollToTop = useCallback(() => page.current?.scrollTo({y: 0}), []);
  const newOrder: Action = {
    label: t('orders.new.order'),
    icon: 'cart-plus',
    onPress: () => setStarting(true),
  };

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await dispatch(synchronize());
    setRefreshing(false);
  }

  return (
    <Screen title={t('home.title')} isTop>
      <Page
        ref={page}
        maxWidth={WIDEST}
        contentContainerStyle={!isWide && styles.underButton}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        }>
        <SetupChecklist />
        <AlertStrip />
        <SalesPanel
          scrollToTop={scrollToTop}
          barEnd={isWide && <Button isSmall {...newOrder} />}
        />
      </Page>
      {!isWide && <ActionButton actions={[newOrder]} />}
      {isStarting && (
        <NewDraftSheet
          type="order"
          onStarted={orderId => navigation.navigate('Order', {orderId})}
          onClose={() => setStarting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  underButton: {paddingBottom: SIZES.floatClearance},
});
