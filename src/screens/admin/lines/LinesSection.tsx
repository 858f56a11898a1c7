import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProductLine} from '../../../../models/product';
import {groupBy} from '../../../../rules/collections';
import {toUnits, ZERO} from '../../../../rules/money';
import {createSearch} from '../../../../rules/search';
import {selectLinesByName} from '../../../features/products/products.selectors';
import {selectAll} from '../../../features/records/records.selectors';
import {useMoney} from '../../../hooks/useMoney';
import {useAppSelector} from '../../../hooks/useStore';
import {formatNumber} from '../../../utils/format';
import {NO_VALUE, type RecordColumn} from '../columns';
import {nameColumn} from '../components/NameCell';
import {RecordList} from '../components/RecordList';
import {useChosen} from '../hooks/useChosen';
import {LineSheet} from './LineSheet';

const searchLines = createSearch<ProductLine>(line => [line.name]);

function useColumns(): RecordColumn<ProductLine>[] {
  const {t} = useTranslation();
  const money = useMoney();
  const products = useAppSelector(selectAll.products);
  return useMemo(() => {
    const byLine = groupBy(products, product => product.lineId);
    const sizeOf = ({id}: ProductLine): number => byLine.get(id)?.length ?? 0;
    return [
      nameColumn('productLines', t('admin.name'), line => ({title: line.name})),
      {
        title: t('admin.products.title'),
        cell: line => formatNumber(sizeOf(line)),
        sortKey: sizeOf,
        isFigure: true,
        isExtra: true,
      },
      {
        title: t('admin.lines.minAmountShort'),
        cell: ({minOrderAmount}) =>
          minOrderAmount ? money(minOrderAmount) : NO_VALUE,
        sortKey: line => toUnits(line.minOrderAmount ?? ZERO),
        width: 124,
        isFigure: true,
      },
      {
        title: t('admin.lines.minQtyShort'),
        cell: ({minOrderQty}) =>
          minOrderQty ? formatNumber(minOrderQty) : NO_VALUE,
        sortKey: line => line.minOrderQty ?? 0,
        width: 92,
        isFigure: true,
      },
    ];
  }, [t, money, products]);
}

export function LinesSection(): ReactElement {
  const {t} = useTranslation();
  const chosen = useChosen('productLines');
  return (
    <>
      <RecordList
        entity="productLines"
        items={useAppSelector(selectLinesByName)}
        search={searchLines}
        searchLabel={t('admin.lines.search')}
        columns={useColumns()}
        onPressRow={chosen.open}
        add={{label: t('admin.lines.add'), onPress: chosen.add}}
        empty={{
          icon: 'shape-outline',
          title: t('admin.setup.steps.lines'),
          message: t('admin.lines.emptyMessage'),
        }}
      />
      {chosen.isOpen && (
        <LineSheet record={chosen.record} onClose={chosen.close} />
      )}
    </>
  );
}
