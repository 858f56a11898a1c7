import {useDispatch, useSelector, useStore} from 'react-redux';
import type {Entity, RecordOf} from '../../models/entities';
import type {AppDispatch, AppStore, RootState} from '../../store';
import {selectRecord} from '../features/records/records.selectors';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const useRecord = <E extends Entity>(
  entity: E,
  id: string | undefined,
): RecordOf<E> | undefined =>
  useAppSelector(state => selectRecord(state, entity, id));
