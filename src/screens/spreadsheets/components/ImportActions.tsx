import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import type {Pass} from '../hooks/useImport';

interface ImportActionsProps {
  pass: Pass;
  onConfirm: () => void;
  onStop: () => void;
  onChangeFile: () => void;
}

export function ImportActions({
  pass,
  onConfirm,
  onStop,
  onChangeFile,
}: ImportActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isDryRun, report, failure} = pass;
  if (isDryRun) {
    const count = report ? report.created + report.updated + report.removed : 0;
    const idleLabel = t(
      report ? 'sheets.import.nothing' : 'sheets.import.import',
    );
    return (
      <Button
        label={count > 0 ? t('sheets.import.confirm', {count}) : idleLabel}
        disabled={count === 0}
        onPress={onConfirm}
      />
    );
  }
  return report || failure ? (
    <View className="flex-row gap-3">
      <Button
        label={t('sheets.import.another')}
        kind="tinted"
        grow
        onPress={onChangeFile}
      />
      <Button label={t('common.done')} grow onPress={navigation.goBack} />
    </View>
  ) : (
    // At the edge, so that a double tap on Import does not stop it.
    <View className="flex-row gap-3">
      <Button label={t('sheets.import.stop')} kind="danger" onPress={onStop} />
      <Button
        label={t('sheets.import.storing')}
        grow
        disabled
        onPress={onConfirm}
      />
    </View>
  );
}
