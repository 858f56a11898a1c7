import {Mutex} from 'async-mutex';
import type {AppThunk} from '../../store';
import type {Unsubscribe} from '../device/core-device';
import {mediaCounted, selectMayFetchMedia} from '../features/media/media.slice';
import {syncSucceeded} from '../features/sync/sync.slice';
import {DownloadQueue} from '../sync/media/download-queue';
import {
  type Illustrated,
  listWantedFiles,
  selectIllustrated,
} from '../sync/media/wanted-files';
import {listen} from './listeners';

/** Downloads media after each sync, outside its turn, so that no order waits for a picture. */
export const keepMediaOnDevice =
  (): AppThunk<Unsubscribe> =>
  (dispatch, getState, {media, http}) => {
    const queue = new DownloadQueue(media, http, status =>
      dispatch(mediaCounted(status)),
    );
    const turn = new Mutex();
    let counted: Illustrated | undefined;
    let hasSynced = false;
    let isStopped = false;

    async function review(): Promise<void> {
      // Half a book would make the other half's files look unused.
      if (!getState().book.isComplete) {
        return;
      }
      const records = selectIllustrated(getState());
      if (records !== counted) {
        await queue.takeStock(await listWantedFiles(records));
        counted = records;
      }
      if (hasSynced && !isStopped && selectMayFetchMedia(getState())) {
        queue.start();
      } else {
        queue.stop();
      }
      queue.report();
    }

    media.onRoomGivenUp = () => {
      // Count again, and leave that room alone until the next sync.
      counted = undefined;
      hasSynced = false;
      queue.stop();
      turn.runExclusive(review);
    };
    const stopListening = dispatch(
      listen({
        predicate: (action, state, before) =>
          syncSucceeded.match(action) ||
          selectMayFetchMedia(state) !== selectMayFetchMedia(before),
        effect(action) {
          hasSynced ||= syncSucceeded.match(action);
          return turn.runExclusive(review);
        },
      }),
    );
    turn.runExclusive(review);
    return () => {
      isStopped = true;
      stopListening();
      queue.stop();
    };
  };
