import {type ComponentProps, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {AssignSheet} from './AssignSheet';

export function AssignButton(
  props: Omit<ComponentProps<typeof AssignSheet>, 'onClose'>,
): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={t('admin.assign.action')}
        kind="tinted"
        isSmall
        onPress={() => setOpen(true)}
      />
      {isOpen && <AssignSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
