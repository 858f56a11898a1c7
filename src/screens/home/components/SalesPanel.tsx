import {type ReactElement, type ReactNode, useCallback, useState} from 'react';
import {View} from 'react-native';
import {periodChosen} from '../../../features/dashboard/dashboard.slice';
import {selectIsManager} from '../../../features/session/session.selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useFigures} from '../useFigures';
import {FigureCards} from './FigureCards';
import {FiguresPending} from './FiguresPending';
import {PeriodBar} from './PeriodBar';
import {RepFilter} from './RepFilter';
import {Timestamp} from './Timestamp';

/** The figures, under the controls that say whose and for when. */
export function SalesPanel({
  scrollToTop,
  barEnd,
}: {
  scrollToTop: () => void;
  barEnd: ReactNode;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isManager = useAppSelector(selectIsManager);
  const period = useAppSelector(state => state.dashboard.period);
  const [stepsBack, setStepsBack] = useState(0);
  const [chosenRepId, setRepId] = useState<string>();
  const repId = isManager ? chosenRepId : undefined;
  const shown = useFigures({period, stepsBack, repId});
  const openRep = useCallback(
    (id: string) => {
      setRepId(id);
      scrollToTop();
    },
    [scrollToTop],
  );
  return (
    <View className="grow gap-3">
      <PeriodBar
        period={period}
        firstMonth={shown.firstMonth}
        stepsBack={stepsBack}
        onStepsBack={setStepsBack}
        onPeriod={chosen => {
          setStepsBack(0);
          dispatch(periodChosen(chosen));
        }}>
        {isManager && <RepFilter repId={repId} onChange={setRepId} />}
        <Timestamp asOf={shown.asOf} />
        {barEnd}
      </PeriodBar>
      {shown.figures ? (
        <FigureCards
          figures={shown.figures}
          period={period}
          isPast={stepsBack > 0}
          onChooseRep={openRep}
        />
      ) : (
        <FiguresPending {...shown} />
      )}
    </View>
  );
}
