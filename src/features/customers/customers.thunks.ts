import type {Contact} from '../../../models/customer';
import type {AppThunk} from '../../../store';
import {selectAll} from '../records/records.selectors';
import {deleteRecords, saveRecord} from '../records/records.thunks';

/** A contact that links were sent to is kept for their sake, out of sight. */
export const removeContact =
  (contact: Contact): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    selectAll.shares(getState()).some(share => share.contactId === contact.id)
      ? dispatch(saveRecord('contacts', {...contact, active: false}))
      : dispatch(deleteRecords('contacts', [contact.id]));
