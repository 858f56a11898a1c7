import isEqual from 'fast-deep-equal';
import {memo, type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Order} from '../../../../models/order';
import {addressLines} from '../../../../rules/addresses';
import {shipAddressOf} from '../../../../rules/order-copy';
import {shortReference} from '../../../../rules/order-numbers';
import {TouchableCard} from '../../../components/Card';
import {IconTile} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {selectCustomerNameOf} from '../../../features/orders/orders.selectors';
import {useAppSelector, useRecord} from '../../../hooks/useStore';
import {formatDay} from '../../../utils/format';
import {DraftDetailsSheet} from './DraftDetailsSheet';

interface SummaryProps {
  label: string;
  customerName: string;
  lines: (string | undefined)[];
  onPress: () => void;
}

const Summary = memo(function SummaryCard({
  label,
  customerName,
  lines,
  onPress,
}: SummaryProps): ReactElement {
  const {t} = useTranslation();
  return (
    <TouchableCard
      aria-label={t('editor.detailsOf', {name: customerName})}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2">
      <View className="flex-1">
        <Text variant="label" tone="primary">
          {label}
        </Text>
        <Text variant="heading" numberOfLines={1}>
          {customerName}
        </Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="small" tone="muted" numberOfLines={1}>
            {line}
          </Text>
        ))}
      </View>
      <IconTile name="pencil-outline" />
    </TouchableCard>
  );
}, isEqual);

/** Who, where, when and on what terms, at a glance. A tap opens them for editing. */
export function DraftHeader({draft}: {draft: Order}): ReactElement {
  const {t} = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const edit = useCallback(() => setEditing(true), []);
  const customer = useRecord('customers', draft.customerId);
  const customerName = useAppSelector(state =>
    selectCustomerNameOf(state, draft),
  );
  const terms = useRecord('paymentTerms', draft.paymentTermId);
  const shipTo = customer && shipAddressOf(customer, draft.shipToIndex);
  const conditions = [
    draft.shipDate
      ? t('editor.shipOn', {day: formatDay(draft.shipDate)})
      : t('editor.asap'),
    draft.cancelDate &&
      t('editor.cancelBy', {day: formatDay(draft.cancelDate)}),
    terms?.label ?? t('editor.noTerms'),
    draft.poNumber && t('editor.po', {number: draft.poNumber}),
  ];
  const lines = [
    shipTo && addressLines(shipTo).join(', '),
    conditions.filter(Boolean).join(' · '),
    draft.notes,
  ];

  return (
    <>
      <Summary
        label={`${t(`orders.types.${draft.type}`)} ${shortReference(draft.id)}`}
        customerName={customerName}
        lines={lines}
        onPress={edit}
      />
      {isEditing && (
        <DraftDetailsSheet draft={draft} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
