import type {User} from '../../../models/user';
import {isActiveManager, isLastManager} from '../../../rules/managers';
import {putChecked} from '../../records/integrity';
import type {Workspace} from '../../records/workspace';
import {conflict, notFound} from '../../refusal';
import type {EntityWriter} from './entity-writer';

async function checkNotLastManager(
  workspace: Workspace,
  leaving: User,
): Promise<void> {
  const managers = await workspace.find('users', 'role', ['manager']);
  if (isLastManager(leaving, managers)) {
    throw conflict('lastManager', 'The last manager cannot be removed.');
  }
}

export const userWriter: EntityWriter<'users'> = {
  async put(context, user) {
    const {workspace} = context;
    const stored = await workspace.get('users', user.id);
    if (!stored) {
      throw notFound('A user is added with a password, through POST /users.');
    }
    await context.checkLatest('users', user);
    if (!isActiveManager(user)) {
      await checkNotLastManager(workspace, stored);
    }
    await putChecked(workspace, 'users', user);
    if (!user.active) {
      workspace.endSessionsOf(user.id);
    }
  },

  async checkDelete({workspace, user}, stored) {
    await checkNotLastManager(workspace, stored);
    if (stored.id === user.id) {
      throw conflict('inUse', 'You cannot delete your own account.');
    }
  },
};
