import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NEW_RECORD} from '../../../../models/admin-navigation';
import type {Action} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {selectTable} from '../../../features/records/records.selectors';
import {selectIsManager} from '../../../features/session/session.selectors';
import {useAppSelector} from '../../../hooks/useStore';

/** A rep waits for products; a manager is led to where they are made. */
export function NoProducts(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isManager = useAppSelector(selectIsManager);
  const hasLines = useAppSelector(selectTable.productLines).size > 0;
  const begin: Action = {
    label: t(hasLines ? 'products.addProducts' : 'products.addFirstLine'),
    icon: 'plus',
    onPress: () =>
      navigation.navigate('Admin', {
        screen: 'Console',
        params: hasLines
          ? {section: 'products'}
          : {section: 'lines', chosenId: NEW_RECORD},
      }),
  };
  return (
    <EmptyState
      icon="tag-multiple-outline"
      title={t('products.emptyTitle')}
      message={t(
        isManager ? 'products.emptyForManager' : 'products.emptyMessage',
      )}
      action={isManager ? begin : undefined}
    />
  );
}
