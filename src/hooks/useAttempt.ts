import {useCallback} from 'react';
import type {AppThunk} from '../../store';
import {useOverlays} from '../context/overlays.context';
import {wordFailure} from '../utils/wording';
import {useAppDispatch} from './useStore';

export type Attempt = <Value>(
  thunk: AppThunk<Promise<Value>>,
  onSuccess?: (value: Value) => void,
) => Promise<void>;

/** Runs what a tap asked for, and tells the user if it failed. */
export function useAttempt(): Attempt {
  const dispatch = useAppDispatch();
  const {toast} = useOverlays();
  return useCallback(
    (thunk, onSuccess = () => {}) =>
      dispatch(thunk).then(onSuccess, (error: unknown) =>
        toast({accent: 'danger', message: wordFailure(error)}),
      ),
    [dispatch, toast],
  );
}
