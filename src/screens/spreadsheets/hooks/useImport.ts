import {useCallback, useEffect, useRef, useState} from 'react';
import type {
  FullReport,
  ImportEvent,
  ImportOptions,
  ImportQuestion,
  SheetKind,
  SheetLayout,
} from '../../../../models/spreadsheets';
import type {PickedFile} from '../../../device/exchange';
import {syncRequested} from '../../../features/sync/sync.slice';
import {useAppDispatch} from '../../../hooks/useStore';
import {type Failure, failureOf} from '../../../services/failure';
import {sendSheet} from '../../../services/spreadsheets.service';

/** One trip of the file to the server. It is over once it has a report or a failure. */
export interface Pass {
  isDryRun: boolean;
  shareSent: number;
  progress?: ImportEvent['progress'];
  report?: FullReport;
  failure?: Failure;
}

export interface Import {
  pass: Pass;
  options: ImportOptions;
  layout?: SheetLayout;
  /** All that were asked about this file, so that an answer can be changed. */
  questions: ImportQuestion[];
  /** Checks the file again with these. */
  choose: (options: ImportOptions) => void;
  confirm: () => void;
  stop: () => void;
}

export const STOPPED: Failure = {code: 'stopped', message: ''};

/** Checks a file whenever its options change, and imports it when told to. */
export function useImport(kind: SheetKind, file: PickedFile): Import {
  const dispatch = useAppDispatch();
  const [options, setOptions] = useState<ImportOptions>({});
  const [pass, setPass] = useState<Pass>({isDryRun: true, shareSent: 0});
  const [layout, setLayout] = useState<SheetLayout>();
  const [questions, setQuestions] = useState<Record<string, ImportQuestion>>(
    {},
  );
  const latest = useRef<AbortController>(undefined);

  const start = useCallback(
    (isDryRun: boolean): AbortController => {
      const sending = (latest.current = new AbortController());
      const {signal} = sending;
      function update(news: Partial<Pass>): void {
        if (latest.current === sending) {
          setPass(before => ({...before, ...news}));
        }
      }
      function onEvent({
        layout: found,
        question,
        error,
        ...news
      }: ImportEvent): void {
        if (found) {
          setLayout(found);
        }
        if (question) {
          setQuestions(asked => ({...asked, [question.convention]: question}));
        }
        update({...news, failure: error});
      }
      const onSent = (shareSent: number): void => update({shareSent});

      setPass({isDryRun, shareSent: 0});
      dispatch(
        sendSheet({kind, file, options, isDryRun, signal, onSent, onEvent}),
      )
        .catch(error =>
          update({failure: signal.aborted ? STOPPED : failureOf(error)}),
        )
        .finally(() => isDryRun || dispatch(syncRequested()));
      return sending;
    },
    [dispatch, kind, file, options],
  );

  // Leaving the screen ends a check. A confirmed import carries on.
  useEffect(() => {
    const check = start(true);
    return () => check.abort();
  }, [start]);

  return {
    pass,
    options,
    layout,
    questions: Object.values(questions),
    choose(chosen) {
      // Another sheet has other columns, and may write its dates in another way.
      if (chosen.sheet) {
        setQuestions({});
      }
      setOptions(before => ({
        ...(chosen.sheet ? {defaultLine: before.defaultLine} : before),
        ...chosen,
      }));
    },
    confirm: () => start(false),
    stop: () => latest.current?.abort(),
  };
}
