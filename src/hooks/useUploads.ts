import {Semaphore} from 'async-mutex';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Media, MediaKind} from '../../models/media';
import {useHeldSave} from '../components/forms/held-save';
import {useOverlays} from '../context/overlays.context';
import type {PickedFile} from '../device/exchange';
import {uploadMedia} from '../features/media/media.thunks';
import type {Progress} from '../features/sync/sync.slice';
import {wordFailure} from '../utils/wording';
import {useAppDispatch} from './useStore';

const AT_A_TIME = 3;

export interface UploadOutcome {
  url?: string;
  failure?: string;
}

export interface Uploads {
  /** Only while files are on their way. `share` is from 0 to 1. */
  progress?: Progress & {share: number};
  outcomes: ReadonlyMap<PickedFile, UploadOutcome>;
  start: (files: readonly PickedFile[]) => Promise<void>;
  stop: () => void;
  forget: () => void;
}

/** Uploads a few files at a time, and hands them to `keep` in their order. One that fails stops no other. */
export function useUploads(
  kind: MediaKind,
  keep: (media: Media, file: PickedFile) => void | Promise<void>,
): Uploads {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<Uploads['progress']>();
  const [outcomes, setOutcomes] = useState<Uploads['outcomes']>(new Map());
  const running = useRef<AbortController>(undefined);
  useHeldSave(progress !== undefined);

  useEffect(
    () => () => {
      if (running.current) {
        running.current.abort();
        toast({accent: 'warning', message: t('media.leftEarly')});
      }
    },
    [t, toast],
  );

  async function start(files: readonly PickedFile[]): Promise<void> {
    const {signal} = (running.current = new AbortController());
    const turns = new Semaphore(AT_A_TIME);
    const tally = {done: 0, total: files.length, share: 0};
    setProgress({...tally});

    async function send(file: PickedFile): Promise<Media | undefined> {
      let counted = 0;
      function onProgress(shareSent: number): void {
        tally.share += (shareSent - counted) / files.length;
        counted = shareSent;
        setProgress(shown => shown && {...tally});
      }
      return signal.aborted
        ? undefined
        : dispatch(uploadMedia({file, kind, signal, onProgress}));
    }
    const sent = files.map(file => turns.runExclusive(() => send(file)));
    const allSettled = Promise.allSettled(sent);

    for (const [at, file] of files.entries()) {
      const note = (outcome: UploadOutcome): void =>
        setOutcomes(all => new Map(all).set(file, outcome));
      try {
        const media = await sent[at];
        if (media && !signal.aborted) {
          await keep(media, file);
          note({url: media.url});
        }
      } catch (error) {
        note(signal.aborted ? {} : {failure: wordFailure(error)});
      }
      tally.done++;
      setProgress({...tally});
    }
    await allSettled;
    running.current = undefined;
    setProgress(undefined);
  }

  return {
    progress,
    outcomes,
    start,
    stop: () => running.current?.abort(),
    forget: () => setOutcomes(new Map()),
  };
}
