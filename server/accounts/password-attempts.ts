import type {User} from '../../models/user';
import type {Allowance} from '../http/throttle';
import type {CoreServices} from '../services';
import {isRightPassword} from './passwords';

export interface PasswordAttempt {
  email: string;
  password: string;
  /** Where it comes from, such as the caller's network address. */
  from: string;
}

const minutes = 15;

/** Fifty reps behind one address can each mistype ten times, and none locks out another. */
const allowancesOf = ({email, from}: PasswordAttempt): Allowance[] => [
  {key: `password of ${email} from ${from}`, most: 10, minutes},
  {key: `passwords from ${from}`, most: 1000, minutes},
  {key: `passwords of ${email}`, most: 100, minutes},
];

/** The active user whose password this is. Wrong attempts are limited; right ones are not counted. */
export async function tryPassword(
  {records, throttle}: CoreServices,
  attempt: PasswordAttempt,
): Promise<User | undefined> {
  const allowances = allowancesOf(attempt);
  await throttle.check(...allowances);
  const login = await records.accounts.loginOf(attempt.email);
  if (
    !(await isRightPassword(login?.passwordHash, attempt.password)) ||
    !login?.user.active
  ) {
    await throttle.spend(...allowances);
    return undefined;
  }
  // Again, or guesses sent all at once would each be answered.
  await throttle.check(...allowances);
  return login.user;
}
