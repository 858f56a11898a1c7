import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {User} from '../../../../models/user';
import {createSearch, sortByText} from '../../../../rules/search';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chips';
import {PickerSheet} from '../../../components/PickerSheet';
import {selectAll} from '../../../features/records/records.selectors';
import {useAppSelector, useRecord} from '../../../hooks/useStore';

const searchUsers = createSearch<User>(({name, email}) => [name, email]);

interface RepFilterProps {
  repId: string | undefined;
  onChange: (repId: string | undefined) => void;
}

/** Lets a manager see one person's sales in place of the company's. */
export function RepFilter({repId, onChange}: RepFilterProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const users = useAppSelector(selectAll.users);
  const rep = useRecord('users', repId);
  function choose(id: string | undefined): void {
    setOpen(false);
    onChange(id);
  }
  const renderFooter = (): ReactElement => (
    <Button
      label={t('home.wholeCompany')}
      icon="account-group-outline"
      kind="tinted"
      grow
      onPress={() => choose(undefined)}
    />
  );
  return (
    <View className="items-center">
      <Chip
        label={rep?.name ?? t('home.wholeCompany')}
        icon={rep ? 'account' : 'account-group-outline'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('home.chooseRep')}
          items={sortByText(users, user => user.name)}
          search={searchUsers}
          describe={({name, email}) => ({title: name, detail: email})}
          onPick={user => choose(user.id)}
          onClose={() => setOpen(false)}
          footer={renderFooter}
        />
      )}
    </View>
  );
}
