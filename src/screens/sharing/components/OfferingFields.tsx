import {type ReactElement, useEffect} from 'react';
import {type Path, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../../../rules/format';
import {isOpenTo} from '../../../../rules/promotions';
import {FieldRow} from '../../../components/fields/FieldFrame';
import {FormSelect, FormText} from '../../../components/forms/FormFields';
import {Notice} from '../../../components/Notice';
import {selectIsBuyerView} from '../../../features/orders/buyer-view';
import {
  selectSendableCatalogs,
  selectSendablePromotions,
} from '../../../features/sharing/sharing.selectors';
import type {SchemaForm} from '../../../hooks/useSchemaForm';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import type {SendValues} from '../send.validation';

export function OfferingFields({
  form,
}: {
  form: SchemaForm<SendValues>;
}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const [customerId, promotionId] = useWatch({
    control: form.control,
    name: ['customerId', 'promotionId'],
  });
  const isBuyerView = useAppSelector(selectIsBuyerView);
  const catalogs = useAppSelector(selectSendableCatalogs);
  const promotions = useAppSelector(state =>
    selectSendablePromotions(state, today),
  ).filter(it => (!customerId && !isBuyerView) || isOpenTo(it, customerId));

  // Choosing a promotion also answers the catalog field's complaint.
  const {clearErrors} = form.methods;
  useEffect(() => clearErrors('catalogId'), [promotionId, clearErrors]);

  return (
    <>
      {catalogs.length + promotions.length === 0 && (
        <Notice
          accent="warning"
          title={t('sharing.nothingToSendTitle')}
          details={[t('sharing.nothingToSendMessage')]}
        />
      )}
      <FieldRow>
        <FormSelect
          form={form}
          name="catalogId"
          label={t('sharing.catalog')}
          noneLabel={t('common.none')}
          choices={catalogs.map(({id, title}) => ({value: id, label: title}))}
        />
        <FormSelect
          form={form}
          name="promotionId"
          label={t('sharing.promotion')}
          noneLabel={t('common.none')}
          choices={promotions.map(({id, name, percentOff}) => ({
            value: id,
            label: t('sharing.promotionChoice', {
              name,
              percent: formatNumber(percentOff),
            }),
          }))}
        />
      </FieldRow>
    </>
  );
}

export function MessageField<Values extends {message: string}>({
  form,
}: {
  form: SchemaForm<Values>;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <FormText
      form={form}
      name={'message' as Path<Values>}
      label={t('sharing.message')}
      hint={t('sharing.messageHint')}
      multiline
    />
  );
}
