import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PdfFile, PdfLayout} from '../../../../documents/order-pdf';
import type {Order} from '../../../../models/order';
import {distinct} from '../../../../rules/collections';
import {orderLabel} from '../../../../rules/order-numbers';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {SwitchField} from '../../../components/fields/SwitchField';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useDevice} from '../../../context/device.context';
import {useOverlays} from '../../../context/overlays.context';
import {
  asPrinted,
  makePdfs,
} from '../../../features/documents/documents.thunks';
import {useMoney} from '../../../hooks/useMoney';
import {useAppDispatch} from '../../../hooks/useStore';

interface PdfSheetProps {
  order: Order;
  onClose: () => void;
}

function PdfActions({
  order,
  onClose,
  isPerLine,
}: PdfSheetProps & {isPerLine: boolean}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {toast} = useOverlays();
  const {printing, shareSheet} = useDevice();
  const {print} = printing;

  const deliver = (
    perLine: PdfLayout,
    handOver: (files: PdfFile[]) => Promise<unknown>,
  ): Promise<void> =>
    dispatch(makePdfs(order, isPerLine ? perLine : 'whole', printing))
      .then(handOver)
      .then(onClose, () =>
        toast({accent: 'danger', message: t('documents.failed')}),
      );

  return (
    <>
      {print && (
        <Button
          label={t('documents.print')}
          icon="printer-outline"
          kind="tinted"
          grow
          onPress={() =>
            deliver('pagesPerLine', files => Promise.all(files.map(print)))
          }
        />
      )}
      <Button
        label={t(print ? 'documents.download' : 'documents.shareOrPrint')}
        icon={print ? 'download' : 'share-variant-outline'}
        grow
        onPress={() => deliver('filePerLine', shareSheet.shareFiles)}
      />
    </>
  );
}

/** Shares or prints any order, quote or draft, with or without a network. */
export function PdfSheet({order, onClose}: PdfSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const money = useMoney();
  const [isPerLine, setPerLine] = useState(
    order.confirmation?.perLine ?? false,
  );
  const {
    type,
    status,
    lines,
    total,
    customerName = '',
  } = useMemo(() => dispatch(asPrinted(order)), [dispatch, order]);
  return (
    <Sheet
      title={t(`documents.pdfOf.${type}`, {label: orderLabel(order)})}
      onClose={onClose}
      footer={
        <PdfActions order={order} isPerLine={isPerLine} onClose={onClose} />
      }>
      <Card>
        <Row
          icon="file-pdf-box"
          title={customerName}
          detail={`${money(total)} · ${t('orders.rows', {count: lines.length})}`}
        />
      </Card>
      {distinct(lines.map(row => row.lineId)).length > 1 && (
        <SwitchField
          label={t('documents.perLine')}
          hint={t('documents.perLineHint')}
          value={isPerLine}
          onChange={setPerLine}
        />
      )}
      {(status === 'draft' || status === 'pendingSync') && (
        <Text variant="small" tone="muted">
          {t(`documents.hints.${status}`)}
        </Text>
      )}
    </Sheet>
  );
}
