import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  NEEDED_COLUMNS,
  SHEET_COLUMNS,
  SHEET_LIMITS,
  type SheetKind,
} from '../../../../models/spreadsheets';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card, Section} from '../../../components/Card';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {Page} from '../../../components/Page';
import {Text} from '../../../components/Text';
import {UploadZone} from '../../../components/UploadZone';
import type {PickedFile} from '../../../device/exchange';
import {useAttempt} from '../../../hooks/useAttempt';
import {useDownload} from '../hooks/useDownload';
import {FORMATS, KindChoice} from './Choices';

interface FileChoiceProps {
  kind: SheetKind;
  onFile: (file: PickedFile) => void;
}

export function FileChoice({kind, onFile}: FileChoiceProps): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const download = useDownload();
  const template = {
    path: `/imports/${kind}/template`,
    name: `${kind}-template`,
  };
  return (
    <Page>
      <KindChoice kind={kind} />
      <OfflineNotice why={t('sheets.offlineMessage')} />
      <Text tone="soft">{t(`sheets.import.about.${kind}`)}</Text>
      <UploadZone
        label={t('sheets.import.choose')}
        hint={t('sheets.import.chooseHint', {rows: SHEET_LIMITS.rows})}
        icon="file-table-outline"
        kinds={['spreadsheet']}
        howMany="one"
        onFiles={([file]) => onFile(file)}
      />
      <Section title={t('sheets.import.known')}>
        <Card className="gap-3 p-4">
          <View className="flex-row flex-wrap gap-2">
            {SHEET_COLUMNS[kind].map(column => (
              <Badge
                key={column}
                label={t(`sheets.columns.${column}`)}
                {...(NEEDED_COLUMNS[kind].includes(column) && {
                  accent: 'primary',
                  icon: 'check',
                })}
              />
            ))}
          </View>
          <Text variant="small" tone="muted">
            {t('sheets.import.knownHint')}
          </Text>
        </Card>
      </Section>
      <Section title={t('sheets.import.templates')}>
        <View className="flex-row flex-wrap gap-2">
          {FORMATS.map(format => (
            <Button
              key={format}
              label={t('sheets.import.template', {
                format: t(`sheets.formats.${format}`),
              })}
              icon="tray-arrow-down"
              kind="tinted"
              isSmall
              onPress={() => attempt(download({...template, format}))}
            />
          ))}
        </View>
      </Section>
    </Page>
  );
}
