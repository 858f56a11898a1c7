import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import type {SectionName} from '../../../../models/admin-navigation';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {
  selectStepsToDo,
  SETUP_STEPS,
} from '../../../features/admin/setup.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useAdminNavigation} from '../../../navigations/admin.routes';
import {formFor} from './SetupChecklist';

/** Above a section whose set-up step is done, leads on to the next one. */
export function NextStep({
  section,
}: {
  section: SectionName;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAdminNavigation();
  const toDo = useAppSelector(selectStepsToDo, shallowEqual);
  const [next] = toDo;
  const isDone = SETUP_STEPS.some(
    step => step === section && !toDo.includes(step),
  );
  return next && isDone ? (
    <Card className="mx-4 mt-3">
      <Row
        icon="rocket-launch-outline"
        title={t('admin.setup.nextStep', {
          step: t(`admin.setup.steps.${next}`),
        })}
        onPress={() =>
          navigation.setParams({section: next, chosenId: formFor(next)})
        }
      />
    </Card>
  ) : null;
}
