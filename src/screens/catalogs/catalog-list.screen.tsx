import {useNavigation, useRoute} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {type Action, Button} from '../../components/Button';
import {Screen} from '../../components/shell/Screen';
import {selectCatalogsToShow} from '../../features/catalogs/catalogs.selectors';
import {selectIsBuyerView} from '../../features/orders/buyer-view';
import {selectIsManager} from '../../features/session/session.selectors';
import {useAppSelector} from '../../hooks/useStore';
import {CurrentOrderPill} from '../order-editor/components/CurrentOrderPill';
import {SendSheet} from '../sharing/components/SendSheet';
import {CatalogShelf} from './components/CatalogShelf';

/** A tab, and also a screen over the order editor. */
export function CatalogListScreen(): ReactElement {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const navigation = useNavigation();
  const isTab = useRoute().name === 'CatalogList';
  const catalogs = useAppSelector(selectCatalogsToShow);
  const isBuyerView = useAppSelector(selectIsBuyerView);
  const mayManage = useAppSelector(selectIsManager) && !isBuyerView;
  const [sendingId, setSendingId] = useState<string>();
  const manage: Action = {
    label: t('catalogs.manage'),
    icon: 'pencil-outline',
    onPress: () =>
      navigation.navigate('Admin', {
        screen: 'Console',
        params: {section: 'catalogs'},
      }),
  };
  return (
    <Screen
      title={t('catalogs.title')}
      isTop={isTab}
      menu={mayManage ? [manage] : []}>
      <CatalogShelf
        catalogs={catalogs}
        width={width}
        onOpen={({id}) => navigation.navigate('Catalog', {catalogId: id})}
        renderAside={({id}) =>
          !isBuyerView && (
            <Button
              label={t('catalogs.send')}
              icon="send-outline"
              kind="tinted"
              isSmall
              onPress={() => setSendingId(id)}
            />
          )
        }
        emptyAction={mayManage ? manage : undefined}
      />
      <CurrentOrderPill />
      {sendingId && (
        <SendSheet
          catalogId={sendingId}
          onClose={() => setSendingId(undefined)}
        />
      )}
    </Screen>
  );
}
