import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../../../models/limits';
import {type Order, orderTypeSchema} from '../../../../models/order';
import {addressLines} from '../../../../rules/addresses';
import {forCustomer} from '../../../../rules/drafts';
import {Button} from '../../../components/Button';
import {DateField} from '../../../components/fields/DateField';
import {
  FieldButton,
  FieldFrame,
  FieldRow,
} from '../../../components/fields/FieldFrame';
import {SelectField} from '../../../components/fields/SelectField';
import {CODE_TYPING, TextField} from '../../../components/fields/TextField';
import {Segments} from '../../../components/Segments';
import {Sheet} from '../../../components/Sheet';
import {editDraft} from '../../../features/orders/orders.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import {useRecord} from '../../../hooks/useStore';
import {useTermChoices} from '../../../hooks/useTermChoices';
import {CustomerPicker} from '../../customers/components/CustomerPicker';
import {ConfirmationField} from '../../documents/components/ConfirmationField';

export function DraftDetailsSheet({
  draft,
  onClose,
}: {
  draft: Order;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const customer = useRecord('customers', draft.customerId);
  const termChoices = useTermChoices(draft.paymentTermId);
  const [isChoosingCustomer, setChoosingCustomer] = useState(false);
  // The server trims text, and a sync must not take away a space that was just typed.
  const [typed, setTyped] = useState({
    poNumber: draft.poNumber,
    notes: draft.notes,
  });

  const set = (fields: Partial<Order>): Promise<void> =>
    attempt(editDraft(draft.id, saved => ({...saved, ...fields})));

  function type(fields: Partial<typeof typed>): void {
    setTyped({...typed, ...fields});
    set(fields);
  }

  const cancelsTooEarly =
    draft.cancelDate && draft.shipDate && draft.cancelDate < draft.shipDate;
  const shipTos =
    customer?.shipAddresses.map(address => addressLines(address).join(', ')) ??
    [];
  const shipToChoices = (
    shipTos.length > 0 ? shipTos : [t('editor.billingAddress')]
  ).map((label, index) => ({value: String(index), label}));

  return (
    <Sheet
      title={t('editor.details')}
      onClose={onClose}
      footer={<Button label={t('common.done')} grow onPress={onClose} />}>
      {!draft.sourceQuoteId && (
        <Segments
          label={t('orders.type')}
          choices={orderTypeSchema.options.map(value => ({
            value,
            label: t(`orders.types.${value}`),
          }))}
          value={draft.type}
          onChange={chosen => set({type: chosen})}
        />
      )}
      <FieldFrame label={t('orders.customer')}>
        <FieldButton
          label={t('orders.customer')}
          value={customer?.name ?? draft.customerName}
          placeholder={t('common.choose')}
          icon="swap-horizontal"
          onPress={() => setChoosingCustomer(true)}
        />
      </FieldFrame>
      <SelectField
        label={t('orders.shipTo')}
        choices={shipToChoices}
        value={String(shipTos.length > 0 ? draft.shipToIndex : 0)}
        onChange={index => set({shipToIndex: Number(index ?? 0)})}
      />
      <FieldRow>
        <DateField
          label={t('orders.shipDate')}
          isOptional
          value={draft.shipDate}
          onChange={shipDate => set({shipDate})}
        />
        <DateField
          label={t('orders.cancelDate')}
          isOptional
          error={
            cancelsTooEarly ? t('editor.cancelsBeforeShipping') : undefined
          }
          value={draft.cancelDate}
          onChange={cancelDate => set({cancelDate})}
        />
      </FieldRow>
      <FieldRow>
        <SelectField
          label={t('orders.terms')}
          noneLabel={t('editor.noTerms')}
          choices={termChoices}
          value={draft.paymentTermId}
          onChange={paymentTermId => set({paymentTermId, terms: undefined})}
        />
        <TextField
          label={t('orders.poNumber')}
          maxLength={LIMITS.code}
          value={typed.poNumber}
          onChange={poNumber => type({poNumber})}
          {...CODE_TYPING}
        />
      </FieldRow>
      <ConfirmationField draft={draft} />
      <TextField
        label={t('orders.notes')}
        hint={t('editor.detailsAreSaved')}
        multiline
        maxLength={LIMITS.note}
        value={typed.notes}
        onChange={notes => type({notes})}
      />
      {isChoosingCustomer && (
        <CustomerPicker
          title={t('orders.customer')}
          onClose={() => setChoosingCustomer(false)}
          onPick={picked => {
            setChoosingCustomer(false);
            if (picked.id !== draft.customerId) {
              attempt(editDraft(draft.id, saved => forCustomer(saved, picked)));
            }
          }}
        />
      )}
    </Sheet>
  );
}
