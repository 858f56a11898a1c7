import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Company} from '../../../../models/company';
import {addressLines} from '../../../../rules/addresses';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {CompanyLogo} from '../../../components/media/CompanyLogo';
import {Page} from '../../../components/Page';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {selectCompany} from '../../../features/records/records.selectors';
import {useLayout} from '../../../hooks/useLayout';
import {useAppSelector} from '../../../hooks/useStore';
import {RefusedChanges} from '../components/RefusedChanges';
import {useChosen} from '../hooks/useChosen';
import {CompanySheet} from './CompanySheet';
import {CURRENCIES, TIME_ZONES, titleIn} from './standards';

function CompanyDetails({
  company,
  onEdit,
}: {
  company: Company;
  onEdit: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  return (
    <Page>
      <View className="flex-row items-center gap-4">
        {company.logoUrl ? (
          <CompanyLogo url={company.logoUrl} />
        ) : (
          !isCompact && <Avatar name={company.name} size={64} />
        )}
        <Text
          variant="title"
          role="heading"
          aria-level={2}
          numberOfLines={3}
          className="flex-1">
          {company.name}
        </Text>
        <Button
          label={t('common.edit')}
          icon="pencil-outline"
          isSmall
          onPress={onEdit}
        />
      </View>
      <RowGroup>
        <Row
          icon="map-marker-outline"
          title={t('admin.company.address')}
          detail={
            addressLines(company.address).join('\n') || t('common.notSet')
          }
        />
        <Row
          icon="cash-multiple"
          title={t('admin.company.currency')}
          detail={titleIn(CURRENCIES, company.currency)}
        />
        <Row
          icon="clock-outline"
          title={t('admin.company.timeZone')}
          detail={titleIn(TIME_ZONES, company.timeZone)}
        />
        <Row
          icon="pound"
          title={t('admin.company.orderPrefix')}
          detail={company.orderPrefix || t('common.none')}
        />
      </RowGroup>
    </Page>
  );
}

export function CompanySection(): ReactElement {
  const {t} = useTranslation();
  const company = useAppSelector(selectCompany);
  const chosen = useChosen('company');
  return (
    <>
      <RefusedChanges entity="company" />
      {company.name ? (
        <CompanyDetails company={company} onEdit={() => chosen.open(company)} />
      ) : (
        <EmptyState
          icon="domain"
          title={t('admin.setup.steps.company')}
          message={t('admin.setup.hints.company')}
          action={{
            label: t('admin.company.details'),
            icon: 'pencil-outline',
            onPress: chosen.add,
          }}
        />
      )}
      {chosen.isOpen && (
        <CompanySheet company={company} onClose={chosen.close} />
      )}
    </>
  );
}
