import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Catalog} from '../../../../models/catalog';
import {ActionButton} from '../../../components/ActionButton';
import {Badge} from '../../../components/Badge';
import {selectCatalogsByTitle} from '../../../features/catalogs/catalogs.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useAdminNavigation} from '../../../navigations/admin.routes';
import {RefusedChanges} from '../../admin/components/RefusedChanges';
import {useSectionWidth} from '../../admin/hooks/useSectionWidth';
import {CatalogSheet} from './CatalogSheet';
import {CatalogShelf} from './CatalogShelf';

/** The admin console's list of catalogs, the inactive and the unfinished ones too. */
export function CatalogsSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAdminNavigation();
  const width = useSectionWidth();
  const catalogs = useAppSelector(selectCatalogsByTitle);
  const [isAdding, setAdding] = useState(false);
  const add = {label: t('catalogEditor.add'), onPress: () => setAdding(true)};
  const edit = ({id}: Catalog): void =>
    navigation.navigate('CatalogEditor', {catalogId: id});
  return (
    <View className="flex-1">
      <RefusedChanges entity="catalogs" />
      <CatalogShelf
        catalogs={catalogs}
        width={width}
        onOpen={edit}
        renderAside={({active}) =>
          !active && <Badge label={t('common.inactive')} />
        }
        emptyAction={{...add, icon: 'plus'}}
      />
      {catalogs.length > 0 && <ActionButton actions={[add]} />}
      {isAdding && (
        <CatalogSheet
          record={undefined}
          onSaved={edit}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}
