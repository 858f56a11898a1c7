import type {User} from '../models/user';
import {isManager} from './access';

export const isActiveManager = (user: User): boolean =>
  user.active && isManager(user);

/** Whether the company would be left with no manager without this one. */
export const isLastManager = (user: User, users: readonly User[]): boolean =>
  isActiveManager(user) &&
  !users.some(other => other.id !== user.id && isActiveManager(other));
