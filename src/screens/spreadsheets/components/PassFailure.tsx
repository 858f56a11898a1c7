import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type Action, Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import type {Failure} from '../../../services/failure';
import {wordFailure} from '../../../utils/wording';
import {STOPPED} from '../hooks/useImport';

interface PassFailureProps {
  failure: Failure;
  isDryRun: boolean;
  onRetry: () => void;
  onChangeFile: () => void;
  /** Where the columns are not already in view. */
  onShowColumns?: () => void;
}

export function PassFailure({
  failure,
  isDryRun,
  onRetry,
  onChangeFile,
  onShowColumns,
}: PassFailureProps): ReactElement {
  const {t} = useTranslation();
  const isStopped = failure === STOPPED;
  const cause = isStopped ? [] : [wordFailure(failure)];
  if (failure.code === 'offline') {
    // A browser refuses to send a file that was edited after it was chosen, and says no more than that it failed.
    cause.push(t('sheets.import.editedSince'));
  }
  const interruption = isStopped ? 'stopped' : 'interrupted';

  function remedy(): Action | undefined {
    if (!isDryRun || ['offline', 'serverError'].includes(failure.code)) {
      return {label: t('common.retry'), onPress: onRetry};
    }
    return failure.code === 'unmatchedColumn'
      ? onShowColumns && {
          label: t('sheets.import.matchColumns'),
          onPress: onShowColumns,
        }
      : {label: t('sheets.import.another'), onPress: onChangeFile};
  }
  const action = remedy();

  return (
    <Notice
      accent={isStopped ? 'warning' : 'danger'}
      title={t(`sheets.import.${isDryRun ? 'cannotRead' : interruption}`)}
      details={isDryRun ? cause : [...cause, t('sheets.import.runAgain')]}>
      {action && (
        <View className="flex-row pt-1">
          <Button {...action} isSmall />
        </View>
      )}
    </Notice>
  );
}
