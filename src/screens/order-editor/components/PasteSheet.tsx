import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {distinct} from '../../../../rules/collections';
import {withAllAdded} from '../../../../rules/drafts';
import type {PastedRow} from '../../../../rules/pasted-line';
import {type LeftLine, readPastedList} from '../../../../rules/pasted-list';
import {shorten} from '../../../../rules/shorten';
import {Button} from '../../../components/Button';
import {CODE_TYPING, TextField} from '../../../components/fields/TextField';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {
  type ToastContent,
  useOverlays,
} from '../../../context/overlays.context';
import {editDraft} from '../../../features/orders/orders.thunks';
import {selectFindProduct} from '../../../features/orders/scanning';
import {selectTable} from '../../../features/records/records.selectors';
import {useAttempt} from '../../../hooks/useAttempt';
import {useGuardedClose} from '../../../hooks/useGuardedClose';
import {useAppSelector} from '../../../hooks/useStore';
import {i18n} from '../../../locales';
import {wordFirstFew} from '../../../utils/problem-wording';

const LONGEST_LIST = 300_000;
const QUOTED_LENGTH = 60;

function wordAdded(rows: readonly PastedRow[]): ToastContent {
  const count = distinct(rows.map(row => row.product)).length;
  const skus = distinct(
    rows
      .filter(({product, qty}) => qty % product.casePack !== 0)
      .map(row => row.product.sku),
  ).join(', ');
  const message = i18n.t('paste.added', {count});
  return skus
    ? {message, accent: 'warning', detail: i18n.t('paste.rounded', {skus})}
    : {message};
}

const wordLeft = ({text, fault}: LeftLine): string =>
  i18n.t('paste.line', {
    text: shorten(text.trim(), QUOTED_LENGTH).replace(/\s+/g, ' '),
    fault: i18n.t(`paste.faults.${fault}`),
  });

interface PasteSheetProps {
  orderId: string;
  onClose: () => void;
}

/** Lines that become rows leave the field. The others stay there to be fixed. */
export function PasteSheet({orderId, onClose}: PasteSheetProps): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const {toast} = useOverlays();
  const find = useAppSelector(selectFindProduct);
  const productLines = useAppSelector(selectTable.productLines);
  const [text, setText] = useState('');
  const [left, setLeft] = useState<LeftLine[]>([]);
  const hasText = text.trim() !== '';
  const isTooLong = text.length > LONGEST_LIST;

  function add(): Promise<void> | void {
    const list = readPastedList(text, find, productLines);
    if (list.rows.length === 0) {
      return setLeft(list.left);
    }
    return attempt(
      editDraft(orderId, draft => withAllAdded(draft, list.rows)),
      () => {
        toast(wordAdded(list.rows));
        setText(list.rest);
        setLeft(list.left);
        if (list.left.length === 0) {
          onClose();
        }
      },
    );
  }

  return (
    <Sheet
      title={t('paste.title')}
      onClose={useGuardedClose(hasText, onClose)}
      footer={
        <Button
          label={t('paste.add')}
          icon="playlist-plus"
          grow
          disabled={!hasText || isTooLong}
          onPress={add}
        />
      }>
      <TextField
        label={t('paste.label')}
        hint={t('paste.hint')}
        error={isTooLong ? t('paste.tooLong') : undefined}
        multiline
        numberOfLines={8}
        autoFocus
        value={text}
        onChange={setText}
        {...CODE_TYPING}
      />
      {left.length > 0 && (
        <Notice
          accent="warning"
          title={t('paste.left', {count: left.length})}
          details={wordFirstFew(left, wordLeft)}
        />
      )}
    </Sheet>
  );
}
