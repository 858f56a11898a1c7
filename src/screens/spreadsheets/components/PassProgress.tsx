import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/theme.context';
import type {Pass} from '../hooks/useImport';

export function PassProgress({pass}: {pass: Pass}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {isDryRun, shareSent, progress} = pass;
  const [step, share] = progress
    ? ([
        isDryRun ? 'checking' : 'storing',
        progress.done / progress.total,
      ] as const)
    : ([shareSent < 1 ? 'sending' : 'reading', shareSent % 1] as const);
  const label = t(`sheets.import.${step}`);
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center gap-3">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="heading" className="grow">
          {label}
        </Text>
        {progress && (
          <Text variant="small" tone="muted" isFigure>
            {t('sheets.import.rowsDone', progress)}
          </Text>
        )}
      </View>
      <ProgressBar label={label} share={share} />
    </Card>
  );
}
