import type {
  Credentials,
  PasswordChange,
  SignInReply,
} from '../../../models/user';
import type {AppThunk} from '../../../store';
import {Http} from '../../services/http.service';
import {asStorageError} from '../../sync/storage/guarded-storage';
import {accountName, signedIn, signedOut} from './session.slice';

export const signIn =
  (serverUrl: string, credentials: Credentials): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {device}) => {
    const {token, user} = await new Http(
      device.fetch,
      serverUrl,
    ).json<SignInReply>({
      method: 'POST',
      path: '/auth/sign-in',
      body: credentials,
    });
    await device.secureStore
      .set(accountName({serverUrl, user}), token)
      .catch(asStorageError);
    dispatch(signedIn({serverUrl, user}));
  };

/** Queued work stays on the device for this user's next sign-in, unless they chose to discard it. */
export const signOut =
  (queued: 'keep' | 'discard'): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device, http, outbox}) => {
    await outbox.whenWritten();
    if (queued === 'discard') {
      await outbox.remove(
        outbox.entries().filter(entry => entry.state !== 'settled'),
      );
    }
    await device.secureStore
      .remove(accountName(getState().session))
      .catch(asStorageError);
    // Offline, the session is left to lapse: its only token has just been erased.
    http.json({method: 'POST', path: '/auth/sign-out'}).catch(() => {});
    dispatch(signedOut());
  };

/** Takes sync's turn, so that no request is out with the old token when it ends. */
export const changePassword =
  (change: PasswordChange): AppThunk<Promise<void>> =>
  (_dispatch, getState, {device, http, syncTurn}) =>
    syncTurn.runExclusive(async () => {
      const {token} = await http.json<SignInReply>({
        method: 'POST',
        path: '/auth/password',
        body: change,
      });
      http.token = token;
      await device.secureStore
        .set(accountName(getState().session), token)
        .catch(asStorageError);
    });
