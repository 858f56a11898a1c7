import {type RouteProp, useRoute} from '@react-navigation/native';
import {useCallback} from 'react';
import {
  type AdminRoutes,
  NEW_RECORD,
} from '../../../../models/admin-navigation';
import type {Entity, RecordOf} from '../../../../models/entities';
import {useRecord} from '../../../hooks/useStore';
import {useAdminNavigation} from '../../../navigations/admin.routes';

export interface Chosen<E extends Entity> {
  record: RecordOf<E> | undefined;
  /** Whether a record, or the form for a new one, is open. */
  isOpen: boolean;
  open: (record: {id: string} | undefined) => void;
  add: () => void;
  close: () => void;
}

/** The record that is open in a section. It is in the address, so a reload or a link finds it. */
export function useChosen<E extends Entity>(entity: E): Chosen<E> {
  const navigation = useAdminNavigation();
  const chosenId =
    useRoute<RouteProp<AdminRoutes, 'Console'>>().params?.chosenId;
  const record = useRecord(entity, chosenId);
  const open = useCallback<Chosen<E>['open']>(
    chosen => navigation.setParams({chosenId: chosen?.id}),
    [navigation],
  );
  return {
    record,
    isOpen: record !== undefined || chosenId === NEW_RECORD,
    open,
    add: () => open({id: NEW_RECORD}),
    close: () => open(undefined),
  };
}
