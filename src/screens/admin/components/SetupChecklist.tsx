import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {
  NEW_RECORD,
  type SectionName,
} from '../../../../models/admin-navigation';
import {Badge} from '../../../components/Badge';
import {RowGroup} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {
  selectStepsToDo,
  SETUP_STEPS,
  type SetupStep,
} from '../../../features/admin/setup.selectors';
import {useAppSelector} from '../../../hooks/useStore';

/** A step opens with its form, unless its list has an import to offer as well. */
export const formFor = (step: SetupStep): string | undefined =>
  step === 'products' || step === 'customers' ? undefined : NEW_RECORD;

interface SetupChecklistProps {
  /** Left out where the console is not open yet. */
  onOpen?: (section: SectionName, chosenId?: string) => void;
}

/** Leads a manager from an empty install to selling, and is gone once that is done. */
export function SetupChecklist({
  onOpen,
}: SetupChecklistProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toDo = useAppSelector(selectStepsToDo, shallowEqual);
  if (toDo.length === 0) {
    return null;
  }

  function open(section: SetupStep): void {
    const chosenId = toDo.includes(section) ? formFor(section) : undefined;
    if (onOpen) {
      onOpen(section, chosenId);
    } else {
      navigation.navigate('Admin', {
        screen: 'Console',
        params: {section, chosenId},
      });
    }
  }

  const total = SETUP_STEPS.length;
  const done = total - toDo.length;
  const progress = t('admin.setup.progress', {done, total});
  return (
    <RowGroup>
      <View className="gap-2 p-4">
        <Text variant="title" role="heading" aria-level={2}>
          {t('admin.setup.heading')}
        </Text>
        <Text variant="small" tone="muted">
          {progress}
        </Text>
        <ProgressBar label={progress} share={done / total} />
      </View>
      {SETUP_STEPS.map(step => {
        const isDone = !toDo.includes(step);
        const isNext = step === toDo[0];
        const waitingAccent = isNext ? 'primary' : 'neutral';
        return (
          <Row
            key={step}
            icon={isDone ? 'check-circle' : 'circle-outline'}
            accent={isDone ? 'success' : waitingAccent}
            title={t(`admin.setup.steps.${step}`)}
            detail={isDone ? undefined : t(`admin.setup.hints.${step}`)}
            onPress={() => open(step)}>
            {isDone && <Badge label={t('common.done')} accent="success" />}
            {isNext && <Badge label={t('admin.setup.next')} accent="primary" />}
          </Row>
        );
      })}
    </RowGroup>
  );
}
