import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {selectSharesNewestFirst} from '../../../features/sharing/sharing.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {ShareCard} from './ShareCard';

/** What was sent to one customer, and what came of it. */
export function SentLinks({
  customerId,
  sendAction,
}: {
  customerId: string;
  sendAction?: Action;
}): ReactElement {
  const {t} = useTranslation();
  const all = useAppSelector(selectSharesNewestFirst);
  const shares = useMemo(
    () => all.filter(share => share.customerId === customerId),
    [all, customerId],
  );
  return (
    <List
      items={shares}
      renderRow={share => <ShareCard share={share} />}
      empty={
        <EmptyState
          icon="send-outline"
          accent="neutral"
          title={t('sharing.emptyTitle')}
          message={t('sharing.emptyMessage')}
          action={sendAction}
        />
      }
    />
  );
}
