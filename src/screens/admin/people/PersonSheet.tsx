import type {ReactElement} from 'react';
import type {User} from '../../../../models/user';
import {isLastManager} from '../../../../rules/managers';
import {selectAll} from '../../../features/records/records.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {RecordSheet} from '../components/RecordSheet';
import {useRecordForm} from '../hooks/useRecordForm';
import {AccessRows} from './AccessRows';
import {lastManagerFormSchema, personFormSchema} from './person.validation';
import {PersonFields} from './PersonFields';

export function PersonSheet({
  person,
  onClose,
}: {
  person: User;
  onClose: () => void;
}): ReactElement {
  const isLast = isLastManager(person, useAppSelector(selectAll.users));
  const form = useRecordForm('users', {
    record: person,
    schema: isLast ? lastManagerFormSchema : personFormSchema,
    onClose,
  });
  return (
    <RecordSheet title={person.name} form={form}>
      <PersonFields form={form} />
      <AccessRows person={person} isLastManager={isLast} />
    </RecordSheet>
  );
}
