import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/ProgressBar';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useOverlays} from '../../../context/overlays.context';
import type {PickedFile} from '../../../device/exchange';
import {
  atNextFile,
  importPages,
  isPdf,
  newImport,
  shareOfFile,
} from '../../../features/catalogs/page-import';
import {useAppDispatch} from '../../../hooks/useStore';
import {wordFailure} from '../../../utils/wording';

interface PageImportSheetProps {
  catalogId: string;
  files: readonly PickedFile[];
  onClose: () => void;
}

/** Adds these files' pages to a catalog for as long as it is open. */
export function PageImportSheet({
  catalogId,
  files,
  onClose,
}: PageImportSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {confirm} = useOverlays();
  const [from, startFrom] = useState(() => newImport(files));
  const [state, setState] = useState(from);
  const [failure, setFailure] = useState<string>();

  useEffect(() => {
    const run = new AbortController();
    setState(from);
    setFailure(undefined);
    dispatch(
      importPages({catalogId, from, onProgress: setState, signal: run.signal}),
    ).catch((error: unknown) => setFailure(wordFailure(error)));
    return () => run.abort();
  }, [dispatch, catalogId, from]);

  const [file] = state.files;
  const name = file?.name;
  const counts = {
    pages: t('catalogs.pages', {count: state.pages}),
    hotspots: t('catalogEditor.hotspots', {count: state.hotspots}),
  };
  const doing = t(
    state.mediaId ? 'catalogEditor.reading' : 'catalogEditor.uploading',
    {name},
  );

  async function leave(): Promise<void> {
    const mayLeave =
      !file ||
      failure ||
      (await confirm({
        title: t('catalogEditor.stopTitle'),
        message: t('catalogEditor.stopMessage'),
        confirmLabel: t('catalogEditor.stop'),
        cancelLabel: t('catalogEditor.goOn'),
      }));
    if (mayLeave) {
      onClose();
    }
  }

  const footer = failure ? (
    <>
      {state.files.length > 1 && (
        <Button
          label={t('catalogEditor.skipFile')}
          kind="tinted"
          grow
          onPress={() => startFrom(atNextFile(state))}
        />
      )}
      <Button
        label={t('common.retry')}
        grow
        onPress={() => startFrom({...state})}
      />
    </>
  ) : (
    <Button
      label={t(file ? 'catalogEditor.stop' : 'common.done')}
      kind={file ? 'tinted' : 'filled'}
      grow
      onPress={leave}
    />
  );
  return (
    <Sheet title={t('catalogEditor.addPages')} onClose={leave} footer={footer}>
      {!file && (
        <Notice
          accent="success"
          title={t('catalogEditor.added', counts)}
          details={[
            state.hotspots > 0
              ? t('catalogEditor.checkHotspots')
              : t(
                  files.some(isPdf)
                    ? 'catalogEditor.noSkusFound'
                    : 'catalogEditor.drawHint',
                ),
          ]}
        />
      )}
      {failure && (
        <Notice
          accent="danger"
          title={t('catalogEditor.failed', {name})}
          details={[failure]}
        />
      )}
      {file && !failure && (
        <>
          <Text variant="row" numberOfLines={1}>
            {doing}
          </Text>
          <ProgressBar
            label={doing}
            share={
              (files.length - state.files.length + shareOfFile(state)) /
              files.length
            }
          />
        </>
      )}
      {file && state.pages > 0 && (
        <Text tone="muted">{t('catalogEditor.pagesSoFar', counts)}</Text>
      )}
    </Sheet>
  );
}
