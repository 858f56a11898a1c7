import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import type {Dashboard, Period} from '../../../models/dashboard';
import {firstMonthOf, monthOf, periodsBefore} from '../../../rules/periods';
import {selectIsOnline, syncRequested} from '../../features/sync/sync.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useToday} from '../../hooks/useToday';
import {useDashboardQuery} from '../../services/dashboard.service';
import {type Failure, failureOf} from '../../services/failure';

export interface FiguresChoice {
  period: Period;
  stepsBack: number;
  repId?: string;
}

export interface ShownFigures {
  firstMonth: string;
  figures?: Dashboard;
  failure?: Failure;
  asOf?: string;
  retry: () => unknown;
}

/** The user's own current periods come from the last sync. Any others are asked for. */
export function useFigures({
  period,
  stepsBack,
  repId,
}: FiguresChoice): ShownFigures {
  const dispatch = useAppDispatch();
  const today = useToday();
  const isOnline = useAppSelector(selectIsOnline);
  const syncFailure = useAppSelector(state => state.sync.failure);
  const {periods, version, asOf, failure} = useAppSelector(
    state => state.dashboard,
  );
  const kept = periods?.[period];
  // Offline past the end of a month, what was kept is still shown under its own name.
  const latest = kept?.firstMonth ?? firstMonthOf(period, monthOf(today));
  const firstMonth = periodsBefore(period, latest, stepsBack);
  const isKept = stepsBack === 0 && !repId;
  const {currentData, error, isFetching, refetch} = useDashboardQuery(
    isKept ? skipToken : {period, firstMonth, repId, version},
  );

  const asked = error && !isKept ? failureOf(error) : undefined;
  const isWorthRetrying = isOnline && asked?.code === 'offline';
  useEffect(() => {
    if (isWorthRetrying) {
      refetch();
    }
  }, [isWorthRetrying, refetch]);

  return isKept
    ? {
        firstMonth,
        figures: kept,
        asOf,
        failure: failure ?? syncFailure,
        retry: () => dispatch(syncRequested()),
      }
    : {
        firstMonth,
        figures: currentData,
        asOf: currentData?.asOf,
        failure: isFetching ? undefined : asked,
        retry: refetch,
      };
}
