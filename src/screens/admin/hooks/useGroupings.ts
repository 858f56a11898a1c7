import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../../../models/product';
import {selectPeople} from '../../../features/admin/people.selectors';
import {selectLinesByName} from '../../../features/products/products.selectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {Grouping} from '../components/FilterChip';

const NOBODY = 'nobody';

export function useByLine(): Grouping<Product> {
  const {t} = useTranslation();
  const lines = useAppSelector(selectLinesByName);
  return useMemo(
    () => ({
      label: t('admin.products.line'),
      allLabel: t('admin.lines.all'),
      groups: lines,
      groupIdOf: product => product.lineId,
    }),
    [t, lines],
  );
}

export function useByRep(): Grouping<{assignedRepId?: string}> {
  const {t} = useTranslation();
  const people = useAppSelector(selectPeople);
  return useMemo(
    () => ({
      label: t('shell.roles.rep'),
      allLabel: t('admin.assign.allReps'),
      groups: [{id: NOBODY, name: t('admin.assign.nobody')}, ...people],
      groupIdOf: record => record.assignedRepId ?? NOBODY,
    }),
    [t, people],
  );
}

/** Gives the name of each item's group. */
export function groupNamer<Item>({
  groups,
  groupIdOf,
}: Grouping<Item>): (item: Item) => string {
  const names = new Map(groups.map(({id, name}) => [id, name]));
  return item => names.get(groupIdOf(item)) ?? '';
}
