import type {Choice} from '../components/Chips';
import {selectTermsByDays} from '../features/customers/customers.selectors';
import {useAppSelector} from './useStore';

/** The active payment terms, and the one already chosen even if it is not. */
export const useTermChoices = (
  chosenId: string | undefined,
): Choice<string>[] =>
  useAppSelector(selectTermsByDays)
    .filter(term => term.active || term.id === chosenId)
    .map(term => ({value: term.id, label: term.label}));
