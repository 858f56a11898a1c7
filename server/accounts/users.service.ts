import {randomUUID} from 'node:crypto';
import type {
  NewUser,
  PasswordChange,
  SignInReply,
  User,
} from '../../models/user';
import {isManager} from '../../rules/access';
import {checkUnique} from '../records/integrity';
import {type Workspace, writeRecords} from '../records/workspace';
import {conflict, notFound, Refusal} from '../refusal';
import type {CoreServices} from '../services';
import {tryPassword} from './password-attempts';
import {hashPassword} from './passwords';
import {startSession} from './sessions.service';

async function addUser(
  workspace: Workspace,
  details: Omit<NewUser, 'password'>,
  passwordHash: string,
): Promise<User> {
  const user = {
    ...details,
    id: randomUUID(),
    active: true,
    updatedAt: workspace.now,
  };
  await checkUnique(workspace, 'users', user);
  await workspace.put('users', user);
  workspace.setPassword(user.id, passwordHash);
  return user;
}

export async function createUser(
  services: CoreServices,
  {password, ...details}: NewUser,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  return writeRecords(services, workspace =>
    addUser(workspace, details, passwordHash),
  );
}

/** Also ends the user's sessions. */
export async function setPassword(
  services: CoreServices,
  userId: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await writeRecords(services, async workspace => {
    if (!(await workspace.get('users', userId))) {
      throw notFound('There is no such user.');
    }
    workspace.setPassword(userId, passwordHash);
  });
}

/** Ends every session of the user, and gives the caller a new one. */
export async function changeOwnPassword(
  services: CoreServices,
  user: User,
  {currentPassword, password}: PasswordChange,
): Promise<SignInReply> {
  const attempt = {
    email: user.email,
    password: currentPassword,
    from: `the sessions of ${user.id}`,
  };
  if (!(await tryPassword(services, attempt))) {
    throw new Refusal(403, 'wrongPassword', 'That is not your password.');
  }
  await setPassword(services, user.id, password);
  return startSession(services, user);
}

/** The way in for whoever runs the server: makes a manager, or lets one back in. */
export async function ensureManager(
  services: CoreServices,
  {password, ...details}: NewUser,
): Promise<'created' | 'reset'> {
  const passwordHash = await hashPassword(password);
  return writeRecords(services, async workspace => {
    const [user] = await workspace.find('users', 'emailKey', [details.email]);
    if (!user) {
      await addUser(workspace, details, passwordHash);
      return 'created';
    }
    if (!isManager(user)) {
      throw conflict('duplicate', `${user.email} is a rep, not a manager.`);
    }
    await workspace.put('users', {
      ...user,
      active: true,
      updatedAt: workspace.now,
    });
    workspace.setPassword(user.id, passwordHash);
    return 'reset';
  });
}
