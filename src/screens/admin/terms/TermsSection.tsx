import type {TFunction} from 'i18next';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {PaymentTerm} from '../../../../models/payment-term';
import {isPositive, toUnits} from '../../../../rules/money';
import {createSearch} from '../../../../rules/search';
import {selectTermsByDays} from '../../../features/customers/customers.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {formatNumber} from '../../../utils/format';
import {NO_VALUE, type RecordColumn} from '../columns';
import {nameColumn} from '../components/NameCell';
import {RecordList} from '../components/RecordList';
import {useChosen} from '../hooks/useChosen';
import {TermsSheet} from './TermsSheet';

const searchTerms = createSearch<PaymentTerm>(terms => [terms.label]);

const columnsOf = (t: TFunction): RecordColumn<PaymentTerm>[] => [
  nameColumn('paymentTerms', t('admin.name'), ({label}) => ({title: label})),
  {
    title: t('admin.terms.netDays'),
    cell: terms => formatNumber(terms.netDays),
    sortKey: terms => terms.netDays,
    width: 120,
    isFigure: true,
  },
  {
    title: t('admin.terms.deposit'),
    cell: ({depositPercent}) =>
      isPositive(depositPercent)
        ? t('admin.percent', {percent: formatNumber(depositPercent)})
        : NO_VALUE,
    sortKey: terms => toUnits(terms.depositPercent),
    isFigure: true,
    isExtra: true,
  },
];

export function TermsSection(): ReactElement {
  const {t} = useTranslation();
  const chosen = useChosen('paymentTerms');
  return (
    <>
      <RecordList
        entity="paymentTerms"
        items={useAppSelector(selectTermsByDays)}
        search={searchTerms}
        searchLabel={t('admin.terms.search')}
        columns={useMemo(() => columnsOf(t), [t])}
        onPressRow={chosen.open}
        add={{label: t('admin.terms.add'), onPress: chosen.add}}
        empty={{
          icon: 'calendar-clock-outline',
          title: t('admin.terms.emptyTitle'),
          message: t('admin.terms.emptyMessage'),
        }}
      />
      {chosen.isOpen && (
        <TermsSheet record={chosen.record} onClose={chosen.close} />
      )}
    </>
  );
}
