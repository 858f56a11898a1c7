import {createHash, randomBytes} from 'node:crypto';
import type {SignInReply, User} from '../../models/user';
import {DAY_MS} from '../../rules/calendar';
import {Refusal} from '../refusal';
import type {CoreServices} from '../services';
import {type PasswordAttempt, tryPassword} from './password-attempts';

const IDLE_LIMIT_MS = 90 * DAY_MS;
// Noting every single use would turn each pull into a write.
const NOTE_USE_AFTER_MS = 60_000;

export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('hex');

export const randomToken = (): string => randomBytes(32).toString('base64url');

export async function startSession(
  {records, clock}: CoreServices,
  user: User,
): Promise<SignInReply> {
  const token = randomToken();
  await records.accounts.addSession(hashToken(token), user.id, clock());
  return {token, user};
}

export async function signIn(
  services: CoreServices,
  attempt: PasswordAttempt,
): Promise<SignInReply> {
  const user = await tryPassword(services, attempt);
  if (!user) {
    throw new Refusal(401, 'wrongCredentials', 'Wrong email or password.');
  }
  return startSession(services, user);
}

export const signOut = (
  {records}: CoreServices,
  token: string,
): Promise<void> => records.accounts.endSession(hashToken(token));

/** The user behind a token that is still good. Using a token keeps it good. */
export async function userOfSession(
  {records, clock}: CoreServices,
  tokenHash: string,
): Promise<User | undefined> {
  const session = await records.accounts.sessionOf(tokenHash);
  if (!session?.user.active) {
    return undefined;
  }
  const idleMs = clock().getTime() - session.lastUsedAt.getTime();
  if (idleMs > IDLE_LIMIT_MS) {
    return undefined;
  }
  if (idleMs > NOTE_USE_AFTER_MS) {
    await records.accounts.noteSessionUse(tokenHash, clock());
  }
  return session.user;
}
