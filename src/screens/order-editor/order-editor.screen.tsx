import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {memo, type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {OrderType} from '../../../models/order';
import type {MenuAction} from '../../components/OverflowMenu';
import {Screen} from '../../components/shell/Screen';
import {useOverlays} from '../../context/overlays.context';
import {draftChosen} from '../../features/orders/current-order.slice';
import {selectOrder} from '../../features/orders/orders.selectors';
import {deleteDraft} from '../../features/orders/orders.thunks';
import {useAttempt} from '../../hooks/useAttempt';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {PdfSheet} from '../documents/components/PdfSheet';
import {HandheldScans} from '../scanner/components/HandheldScans';
import {useToastedScan} from '../scanner/useToastedScan';
import {DraftSwitcher} from './components/DraftSwitcher';
import {EditorPanes} from './components/EditorPanes';
import {PasteSheet} from './components/PasteSheet';

interface EditorProps {
  id: string;
  type: OrderType;
}

/** It is not handed the draft, so that a scan redraws only the pane with the rows. */
export const OrderEditorScreen = memo(function Editor({
  id,
  type,
}: EditorProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const {confirm} = useOverlays();
  const scan = useToastedScan();
  const [sheet, setSheet] = useState<'paste' | 'pdf'>();
  const printed = useAppSelector(state =>
    sheet === 'pdf' ? selectOrder(state, id) : undefined,
  );
  const paste = (): void => setSheet('paste');
  const closeSheet = (): void => setSheet(undefined);

  useFocusEffect(
    useCallback(() => {
      dispatch(draftChosen(id));
    }, [dispatch, id]),
  );
  const show = useCallback(
    (orderId: string) => navigation.navigate('Order', {orderId}),
    [navigation],
  );

  async function askToDelete(): Promise<void> {
    const isSure = await confirm({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isSure) {
      navigation.goBack();
      await attempt(deleteDraft(id));
    }
  }
  const menu: MenuAction[] = [
    {label: t('paste.title'), icon: 'content-paste', onPress: paste},
    {
      label: t('documents.shareOrPrint'),
      icon: 'file-pdf-box',
      onPress: () => setSheet('pdf'),
    },
    {
      label: t('editor.deleteDraft'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: askToDelete,
    },
  ];

  return (
    <Screen title={t(`editor.title.${type}`)} menu={menu}>
      <HandheldScans onCode={scan}>
        <DraftSwitcher onSwitch={show} />
        <EditorPanes id={id} type={type} onPaste={paste} />
      </HandheldScans>
      {sheet === 'paste' && <PasteSheet orderId={id} onClose={closeSheet} />}
      {printed && <PdfSheet order={printed} onClose={closeSheet} />}
    </Screen>
  );
});
