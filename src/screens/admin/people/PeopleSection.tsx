import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {User} from '../../../../models/user';
import {groupBy} from '../../../../rules/collections';
import {
  searchPeople,
  selectPeople,
} from '../../../features/admin/people.selectors';
import {selectAll} from '../../../features/records/records.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {formatNumber} from '../../../utils/format';
import {type RecordColumn} from '../columns';
import {nameColumn} from '../components/NameCell';
import {RecordList} from '../components/RecordList';
import {useChosen} from '../hooks/useChosen';
import {NewPersonSheet} from './NewPersonSheet';
import {PersonSheet} from './PersonSheet';

function useColumns(): RecordColumn<User>[] {
  const {t} = useTranslation();
  const customers = useAppSelector(selectAll.customers);
  return useMemo(() => {
    const byRep = groupBy(customers, customer => customer.assignedRepId ?? []);
    const countOf = ({id}: User): number => byRep.get(id)?.length ?? 0;
    const roleOf = ({role}: User): string => t(`shell.roles.${role}`);
    return [
      nameColumn('users', t('admin.name'), ({name, email}) => ({
        title: name,
        detail: email,
      })),
      {title: t('admin.people.role'), cell: roleOf, sortKey: roleOf},
      {
        title: t('admin.customers.title'),
        cell: person => formatNumber(countOf(person)),
        sortKey: countOf,
        isFigure: true,
        isExtra: true,
      },
    ];
  }, [t, customers]);
}

export function PeopleSection(): ReactElement {
  const {t} = useTranslation();
  const {record, isOpen, open, add, close} = useChosen('users');
  return (
    <>
      <RecordList
        entity="users"
        items={useAppSelector(selectPeople)}
        search={searchPeople}
        searchLabel={t('admin.people.search')}
        columns={useColumns()}
        onPressRow={open}
        add={{label: t('admin.people.add'), onPress: add}}
        empty={{
          icon: 'account-group-outline',
          title: t('admin.setup.steps.people'),
          message: t('admin.setup.hints.people'),
        }}
      />
      {isOpen &&
        (record ? (
          <PersonSheet person={record} onClose={close} />
        ) : (
          <NewPersonSheet onClose={close} />
        ))}
    </>
  );
}
