import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {useDevice} from '../../../context/device.context';
import {useOverlays} from '../../../context/overlays.context';
import {editDraft, submitDraft} from '../../../features/orders/orders.thunks';
import {useAttempt} from '../../../hooks/useAttempt';
import {useLayout} from '../../../hooks/useLayout';

interface DraftActionsProps {
  orderId: string;
  isSigned: boolean;
  onSign: () => void;
  onBlocked: () => void;
}

export const DraftActions = memo(function Actions({
  orderId,
  isSigned,
  onSign,
  onBlocked,
}: DraftActionsProps): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const {isCompact} = useLayout();
  const {notifications} = useDevice();
  const {toast} = useOverlays();

  const save = (): Promise<void> =>
    attempt(
      editDraft(orderId, same => same),
      () => {
        toast({message: t('editor.draftSaved')});
        navigation.goBack();
      },
    );

  const submit = (): Promise<void> =>
    attempt(submitDraft(orderId), blockers => {
      if (blockers.length === 0) {
        // An Undo that is still shown could no longer work.
        toast(undefined);
        // The moment at which being told of the result is plainly of use.
        notifications.askPermission();
      } else {
        onBlocked();
      }
    });

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label={t('editor.saveDraft')} kind="tinted" onPress={save} />
      <Button
        label={t(isSigned ? 'signature.signed' : 'signature.sign')}
        icon={isSigned && !isCompact ? 'check' : undefined}
        kind="tinted"
        onPress={onSign}
      />
      <Button label={t('editor.submit')} icon="send" grow onPress={submit} />
    </View>
  );
});
