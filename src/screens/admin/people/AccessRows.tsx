import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {User} from '../../../../models/user';
import {RowGroup} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useOverlays} from '../../../context/overlays.context';
import {setUserActive} from '../../../features/admin/admin.thunks';
import {selectHoldings} from '../../../features/admin/people.selectors';
import {selectUser} from '../../../features/session/session.selectors';
import {useAttempt} from '../../../hooks/useAttempt';
import {useAppSelector} from '../../../hooks/useStore';
import {PasswordSheet} from '../../settings/components/PasswordSheet';
import {AssignSheet} from '../components/AssignSheet';
import {SetPasswordSheet} from './SetPasswordSheet';

interface AccessRowsProps {
  person: User;
  isLastManager: boolean;
}

function ActivityRow({
  person,
  isLastManager,
  onDeactivated,
}: AccessRowsProps & {onDeactivated: () => void}): ReactElement {
  const {id, name} = person;
  const {t} = useTranslation();
  const attempt = useAttempt();
  const {confirm, toast} = useOverlays();

  async function deactivate(): Promise<void> {
    const isSure = await confirm({
      title: t('admin.people.deactivateTitle', {name}),
      message: t('admin.people.deactivateMessage'),
      confirmLabel: t('admin.people.deactivate'),
      isDestructive: true,
    });
    if (isSure) {
      await attempt(setUserActive(id, false), () => {
        toast({message: t('admin.people.deactivated', {name})});
        onDeactivated();
      });
    }
  }

  if (isLastManager) {
    return (
      <Row
        icon="shield-lock-outline"
        accent="neutral"
        title={t('admin.people.staysActive')}
        detail={t('admin.people.lastManager')}
      />
    );
  }
  return person.active ? (
    <Row
      icon="account-off-outline"
      accent="danger"
      title={t('admin.people.deactivate')}
      detail={t('admin.people.deactivateDetail')}
      onPress={deactivate}
    />
  ) : (
    <Row
      icon="account-check-outline"
      accent="success"
      title={t('admin.people.reactivate')}
      detail={t('admin.people.reactivateDetail')}
      onPress={() => attempt(setUserActive(id, true))}
    />
  );
}

/** What can be done about a person beyond editing their details. Each takes effect at once. */
export function AccessRows(props: AccessRowsProps): ReactElement {
  const {person} = props;
  const {t} = useTranslation();
  const isSelf = useAppSelector(selectUser)?.id === person.id;
  const holdings = useAppSelector(state => selectHoldings(state, person.id));
  const [sheet, setSheet] = useState<'password' | 'handOver'>();
  const close = (): void => setSheet(undefined);

  const customers = holdings.customerIds.length;
  const orders = holdings.orderIds.length;
  const held = [
    customers > 0 && t('admin.counts.customers', {count: customers}),
    orders > 0 && t('admin.counts.orders', {count: orders}),
  ]
    .filter(Boolean)
    .join(', ');
  const offerHandOver = (): void => setSheet(held ? 'handOver' : undefined);

  return (
    <>
      <RowGroup>
        <Row
          icon="key-outline"
          title={t(
            isSelf ? 'settings.changePassword' : 'admin.people.setPassword',
          )}
          detail={isSelf ? undefined : t('admin.people.setPasswordDetail')}
          onPress={() => setSheet('password')}
        />
        {held !== '' && (
          <Row
            icon="account-arrow-right-outline"
            title={t('admin.people.handOver')}
            detail={held}
            onPress={offerHandOver}
          />
        )}
        <ActivityRow {...props} onDeactivated={offerHandOver} />
      </RowGroup>
      {sheet === 'password' &&
        (isSelf ? (
          <PasswordSheet onClose={close} />
        ) : (
          <SetPasswordSheet person={person} onClose={close} />
        ))}
      {sheet === 'handOver' && (
        <AssignSheet
          {...holdings}
          what={t('admin.people.heldBy', {name: person.name, held})}
          fromId={person.id}
          onClose={close}
        />
      )}
    </>
  );
}
