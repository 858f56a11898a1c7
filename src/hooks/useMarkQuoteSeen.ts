import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {selectIsNewBuyerQuote} from '../features/sharing/sharing.selectors';
import {newsSeen} from '../features/sharing/sharing.slice';
import {useAppDispatch, useAppSelector} from './useStore';

/** What is on the screen in front is no longer news. */
export function useMarkSeen(id: string | undefined): void {
  const dispatch = useAppDispatch();
  const isInFront = useIsFocused();
  useEffect(() => {
    if (id && isInFront) {
      dispatch(newsSeen(id));
    }
  }, [dispatch, id, isInFront]);
}

export function useMarkQuoteSeen(orderId: string): void {
  const isNew = useAppSelector(state => selectIsNewBuyerQuote(state, orderId));
  useMarkSeen(isNew ? orderId : undefined);
}
