import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PriceTier} from '../../../../models/product';
import {toUnits} from '../../../../rules/money';
import {selectTiersInOrder} from '../../../features/admin/tiers.selectors';
import {searchCustomers} from '../../../features/customers/customers.selectors';
import {searchProducts} from '../../../features/products/products.selectors';
import {
  selectAll,
  selectTable,
} from '../../../features/records/records.selectors';
import {useLayout} from '../../../hooks/useLayout';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {type RecordColumn} from '../columns';
import {nameColumn} from '../components/NameCell';
import {RecordList} from '../components/RecordList';
import {useChosen} from '../hooks/useChosen';
import {type Filter, type FinderOptions, KEEP_ALL} from '../hooks/useFinder';
import {TierSheet} from './TierSheet';

const FILTERS: readonly Filter<PriceTier>[] = [
  KEEP_ALL,
  {label: 'admin.prices.general', keeps: tier => tier.customerId === undefined},
  {
    label: 'admin.prices.byCustomer',
    keeps: tier => tier.customerId !== undefined,
  },
];

const idsOf = (records: readonly {id: string}[]): Set<string | undefined> =>
  new Set(records.map(({id}) => id));

function useTierSearch(): FinderOptions<PriceTier>['search'] {
  const products = useAppSelector(selectAll.products);
  const customers = useAppSelector(selectAll.customers);
  return useCallback(
    (tiers, query) => {
      if (query.trim() === '') {
        return tiers;
      }
      const productIds = idsOf(searchProducts(products, query));
      const customerIds = idsOf(searchCustomers(customers, query));
      return tiers.filter(
        tier =>
          productIds.has(tier.productId) || customerIds.has(tier.customerId),
      );
    },
    [products, customers],
  );
}

function useColumns(): RecordColumn<PriceTier>[] {
  const {t} = useTranslation();
  const money = useMoney();
  const {isCompact} = useLayout();
  const products = useAppSelector(selectTable.products);
  const customers = useAppSelector(selectTable.customers);
  return useMemo(() => {
    const customerOf = ({customerId = ''}: PriceTier): string =>
      customers.get(customerId)?.name ?? t('admin.prices.everyone');
    return [
      nameColumn('priceTiers', t('admin.products.product'), tier => {
        const product = products.get(tier.productId);
        return {
          title: product?.name ?? '',
          detail: isCompact ? customerOf(tier) : product?.sku,
        };
      }),
      {
        title: t('admin.prices.customer'),
        cell: customerOf,
        sortKey: customerOf,
        flex: 2,
        isExtra: true,
      },
      {
        title: t('admin.prices.minQtyShort'),
        cell: tier => t('products.fromQty', {count: tier.minQty}),
        sortKey: tier => tier.minQty,
        width: 80,
        isFigure: true,
      },
      {
        title: t('admin.products.price'),
        cell: tier => money(tier.unitPrice),
        sortKey: tier => toUnits(tier.unitPrice),
        flex: 1.6,
        isFigure: true,
      },
    ];
  }, [t, money, isCompact, products, customers]);
}

export function PricesSection(): ReactElement {
  const {t} = useTranslation();
  const chosen = useChosen('priceTiers');
  const [lastSaved, setLastSaved] = useState<PriceTier>();
  return (
    <>
      <RecordList
        entity="priceTiers"
        items={useAppSelector(selectTiersInOrder)}
        search={useTierSearch()}
        searchLabel={t('admin.prices.search')}
        filters={FILTERS}
        columns={useColumns()}
        onPressRow={chosen.open}
        add={{label: t('admin.prices.add'), onPress: chosen.add}}
        sheetKind="prices"
        empty={{
          icon: 'stairs-down',
          title: t('admin.prices.emptyTitle'),
          message: t('admin.prices.emptyMessage'),
        }}
      />
      {chosen.isOpen && (
        <TierSheet
          record={chosen.record}
          previous={lastSaved}
          onSaved={setLastSaved}
          onClose={chosen.close}
        />
      )}
    </>
  );
}
