import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ExportBatch, SheetFormat} from '../../../../models/spreadsheets';
import {Button, IconButton} from '../../../components/Button';
import {Card, RowGroup, Section} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useAttempt} from '../../../hooks/useAttempt';
import {useMoney} from '../../../hooks/useMoney';
import {formatMoment} from '../../../utils/format';
import {wordFailure} from '../../../utils/wording';
import {useDownload} from '../hooks/useDownload';
import {batchFile, type HandOverDesk} from '../hooks/useHandOver';
import {FormatChoice} from './Choices';

const BATCHES_PER_PAGE = 20;

function BatchRow({
  batch,
  onDownload,
}: {
  batch: ExportBatch;
  onDownload: () => unknown;
}): ReactElement {
  const {t} = useTranslation();
  const total = useMoney()(batch.total);
  const {number, createdAt, createdBy, orderCount: count} = batch;
  return (
    <Row
      title={`${t('sheets.handOver.batch', {number})} · ${t('sheets.handOver.orders', {count, total})}`}
      detail={`${formatMoment(createdAt)} · ${createdBy}`}>
      <IconButton
        label={t('sheets.handOver.downloadBatch', {number})}
        icon="tray-arrow-down"
        kind="tinted"
        onPress={onDownload}
      />
    </Row>
  );
}

interface HandOverSheetProps {
  desk: HandOverDesk;
  /** What is waiting, in words. */
  waiting: string;
  onClose: () => void;
}

export function HandOverSheet({
  desk,
  waiting,
  onClose,
}: HandOverSheetProps): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const download = useDownload();
  const [format, setFormat] = useState<SheetFormat>('csv');
  const [shown, setShown] = useState(BATCHES_PER_PAGE);
  const {handOver, failure, undelivered} = desk;
  const batches = handOver?.batches ?? [];
  return (
    <Sheet
      title={t('sheets.handOver.daily')}
      onClose={onClose}
      footer={
        <Button
          label={t('sheets.handOver.export', {
            format: t(`sheets.formats.${format}`),
          })}
          icon="tray-arrow-down"
          grow
          disabled={!handOver?.waiting.orderCount}
          onPress={() => desk.exportWaiting(format)}
        />
      }>
      <OfflineNotice why={t('sheets.offlineMessage')} />
      {failure && failure.code !== 'offline' && (
        <Notice accent="danger" title={wordFailure(failure)}>
          <View className="flex-row">
            <Button label={t('common.retry')} isSmall onPress={desk.retry} />
          </View>
        </Notice>
      )}
      {undelivered && (
        <Notice
          accent="danger"
          title={t('sheets.handOver.notDownloaded', {
            number: undelivered.number,
          })}
          details={[t('sheets.handOver.downloadHere')]}
        />
      )}
      <Card>
        <Row
          icon="file-export-outline"
          title={t('sheets.handOver.title')}
          detail={waiting}
        />
      </Card>
      <FormatChoice value={format} onChange={setFormat} />
      <Section title={t('sheets.handOver.batches')}>
        {batches.length > 0 ? (
          <RowGroup>
            {batches.slice(0, shown).map(batch => (
              <BatchRow
                key={batch.id}
                batch={batch}
                onDownload={() =>
                  attempt(
                    download(batchFile(batch, format)),
                    batch === undelivered ? desk.forgetUndelivered : undefined,
                  )
                }
              />
            ))}
          </RowGroup>
        ) : (
          <Text variant="small" tone="muted" className="pl-1">
            {t('sheets.handOver.noBatches')}
          </Text>
        )}
        {batches.length > shown && (
          <Button
            label={t('sheets.handOver.older')}
            kind="plain"
            isSmall
            onPress={() => setShown(shown * 2)}
          />
        )}
      </Section>
    </Sheet>
  );
}
