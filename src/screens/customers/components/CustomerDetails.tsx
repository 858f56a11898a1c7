import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Customer} from '../../../../models/customer';
import {addressLines} from '../../../../rules/addresses';
import {Card} from '../../../components/Card';
import {type Fact, Facts} from '../../../components/Facts';
import {Page} from '../../../components/Page';
import {useRecord} from '../../../hooks/useStore';
import {LocationTag} from '../../map/components/LocationTag';
import {Contacts} from './Contacts';

export function CustomerDetails({
  customer,
}: {
  customer: Customer;
}): ReactElement {
  const {t} = useTranslation();
  const terms = useRecord('paymentTerms', customer.paymentTermId);
  const rep = useRecord('users', customer.assignedRepId);
  const shipTos = customer.shipAddresses.map((address, index): Fact => [
    t('customers.shipAddress', {number: index + 1}),
    addressLines(address).join('\n'),
  ]);
  return (
    <Page contentContainerStyle={styles.page}>
      <Card className="gap-4 p-4">
        <Facts
          facts={[
            [
              t('customers.billAddress'),
              addressLines(customer.billAddress).join('\n') ||
                t('customers.noAddress'),
            ],
            ...shipTos,
            [t('customers.terms'), terms?.label ?? t('common.notSet')],
            [t('orders.rep'), rep?.name],
          ]}
        />
        <LocationTag customer={customer} isExplained />
      </Card>
      <Contacts customerId={customer.id} />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: {gap: 8, paddingTop: 8},
});
