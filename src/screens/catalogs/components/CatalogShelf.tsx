import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Catalog} from '../../../../models/catalog';
import type {Action} from '../../../components/Button';
import {EmptyState, NoMatches} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {SearchField} from '../../../components/SearchField';
import {searchCatalogs} from '../../../features/catalogs/catalogs.selectors';
import {SIZES} from '../../../utils/theme';
import {CAPTION_HEIGHT, CatalogCard} from './CatalogCard';
import {CATALOG_ICON} from './PageImage';

const NARROWEST_CARD = 300;
const TALLEST_COVER = 420;
/** Up to this many are found faster by their covers than by typing. */
const SEEN_AT_A_GLANCE = 6;

interface CatalogShelfProps {
  catalogs: readonly Catalog[];
  width: number;
  onOpen: (catalog: Catalog) => void;
  renderAside: (catalog: Catalog) => ReactNode;
  /** For someone who can make the first catalog. */
  emptyAction?: Action;
}

export function CatalogShelf({
  catalogs,
  width,
  onOpen,
  renderAside,
  emptyAction,
}: CatalogShelfProps): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const room = width - 2 * SIZES.pagePadding;
  const columns = Math.max(1, Math.floor(room / NARROWEST_CARD));
  const side = Math.min(room / columns, TALLEST_COVER);
  if (catalogs.length === 0) {
    return (
      <EmptyState
        icon={CATALOG_ICON}
        title={t('catalogs.emptyTitle')}
        message={t(
          emptyAction ? 'catalogs.emptyForManager' : 'catalogs.emptyForRep',
        )}
        action={emptyAction}
      />
    );
  }
  return (
    <View className="flex-1 pt-3">
      {(catalogs.length > SEEN_AT_A_GLANCE || query !== '') && (
        <View className="px-4 pb-1">
          <SearchField
            label={t('catalogs.search')}
            value={query}
            onChange={setQuery}
          />
        </View>
      )}
      <List
        items={searchCatalogs(catalogs, query)}
        columns={columns}
        rowHeight={side + CAPTION_HEIGHT}
        initialNumToRender={2}
        renderRow={catalog => (
          <CatalogCard
            catalog={catalog}
            side={side}
            onPress={() => onOpen(catalog)}>
            {renderAside(catalog)}
          </CatalogCard>
        )}
        empty={<NoMatches />}
      />
    </View>
  );
}
