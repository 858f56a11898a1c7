import type {User} from '../../../models/user';
import {isManager} from '../../../rules/access';
import type {RootState} from '../../../store';

export const selectUser = (state: RootState): User | undefined =>
  state.session.user;

export const selectIsManager = ({session}: RootState): boolean =>
  session.user !== undefined && isManager(session.user);
