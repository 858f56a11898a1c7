import {isAnyOf} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {useDevice} from '../context/device.context';
import {useOverlays} from '../context/overlays.context';
import {bookChanged} from '../features/records/book.slice';
import {sharingNews} from '../features/sharing/sharing-news';
import {pushNews} from '../features/sync/push-news';
import {pushAnswered} from '../features/sync/sync.slice';
import {listen} from '../middleware/listeners';
import {useAppDispatch} from './useStore';

/** Tells what a sync did or brought, on the screen and as a notification. */
export function useAnnouncements(): void {
  const dispatch = useAppDispatch();
  const {notifications} = useDevice();
  const {toast} = useOverlays();
  useEffect(() => {
    const stop = dispatch(
      listen({
        matcher: isAnyOf(pushAnswered, bookChanged),
        async effect(action, {getOriginalState, getState}) {
          const news = pushAnswered.match(action)
            ? pushNews(action.payload, getState())
            : sharingNews(getOriginalState(), getState());
          news.forEach(item => toast(item));
          await Promise.all(
            news.map(item =>
              notifications.post(item.message, item.detail ?? ''),
            ),
          );
        },
      }),
    );
    return () => stop();
  }, [dispatch, notifications, toast]);
}
