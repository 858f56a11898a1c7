import {useTranslation} from 'react-i18next';
import type {ShareContent} from '../../../models/share';
import type {AppThunk, RootState} from '../../../store';
import {useDevice} from '../../context/device.context';
import {useOverlays} from '../../context/overlays.context';
import {selectRecord} from '../../features/records/records.selectors';
import {
  emailLinks,
  fetchLink,
  type Offering,
} from '../../features/sharing/sharing.thunks';
import {selectIsOnline} from '../../features/sync/sync.slice';

export const selectOfferingTitle = (
  state: RootState,
  {catalogId, promotionId}: Offering,
): string =>
  [
    selectRecord(state, 'catalogs', catalogId)?.title,
    selectRecord(state, 'promotions', promotionId)?.name,
  ]
    .filter(Boolean)
    .join(' + ');

interface Sending {
  byEmail: typeof emailLinks;
  byShareSheet: (share: ShareContent & {id: string}) => AppThunk<Promise<void>>;
}

/** The two ways to send a link, each ending in a word on how it went. */
export function useSending(): Sending {
  const {t} = useTranslation();
  const {shareSheet} = useDevice();
  const {toast} = useOverlays();
  return {
    byEmail: (offering, contacts) => async (dispatch, getState) => {
      await dispatch(emailLinks(offering, contacts));
      const outcome = selectIsOnline(getState()) ? 'queued' : 'keptOffline';
      const about = {count: contacts.length, name: contacts[0]?.name};
      toast({message: t(`sharing.${outcome}`, about)});
    },

    byShareSheet: share => async (dispatch, getState) => {
      const outcome = await shareSheet.shareLink({
        title: selectOfferingTitle(getState(), share),
        message: share.message,
        url: await dispatch(fetchLink(share)),
      });
      toast({message: t(`sharing.linkOutcomes.${outcome}`)});
    },
  };
}
