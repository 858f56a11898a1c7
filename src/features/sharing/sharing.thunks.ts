import type {Contact} from '../../../models/customer';
import {referencesOf} from '../../../models/references';
import {
  type LinkedShare,
  newShareSchema,
  type Share,
  type ShareContent,
} from '../../../models/share';
import type {AppThunk} from '../../../store';
import {synchronize} from '../../sync/synchronize';
import {selectEntry} from '../records/records.selectors';
import {saveRecords, type Unstamped} from '../records/records.thunks';
import {serverNow} from '../session/clock';
import {syncRequested} from '../sync/sync.slice';

export type Offering = Omit<ShareContent, 'customerId' | 'contactId'>;

const saveAndSync =
  (shares: readonly Unstamped<'shares'>[]): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(saveRecords('shares', shares));
    dispatch(syncRequested());
  };

/** Each contact gets a link of their own. They wait in the outbox, so this works offline. */
export const emailLinks =
  (offering: Offering, contacts: readonly Contact[]): AppThunk<Promise<void>> =>
  (dispatch, _getState, {device}) =>
    dispatch(
      saveAndSync(
        contacts.map(contact => ({
          ...offering,
          id: device.newId(),
          customerId: contact.customerId,
          contactId: contact.id,
          emailTo: contact.email,
        })),
      ),
    );

export const emailAgain = (
  share: Share,
  emailTo: string,
): AppThunk<Promise<void>> =>
  saveAndSync([{...share, emailTo, mailStatus: undefined}]);

export const revokeLink =
  (share: Share): AppThunk<Promise<void>> =>
  dispatch =>
    dispatch(saveAndSync([{...share, revokedAt: dispatch(serverNow())}]));

/** Asks the server for a share's link, making the share if it is new. */
export const fetchLink =
  (share: ShareContent & {id: string}): AppThunk<Promise<string>> =>
  async (dispatch, getState, {http}) => {
    // A customer or a contact added a moment ago has to reach the server first.
    const isAhead = referencesOf('shares', {...share, updatedAt: ''}).some(
      ({entity, id}) => selectEntry(getState(), entity, id),
    );
    if (isAhead) {
      await dispatch(synchronize());
    }
    const {url} = await http.json<LinkedShare>({
      method: 'POST',
      path: '/shares',
      body: newShareSchema.parse(share),
    });
    dispatch(syncRequested());
    return url;
  };
