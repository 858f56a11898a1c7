import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../../../models/limits';
import {Notice} from '../../../components/Notice';
import {UploadZone} from '../../../components/UploadZone';
import type {PickedFile} from '../../../device/exchange';
import {selectIsOnline} from '../../../features/sync/sync.slice';
import {useAppSelector} from '../../../hooks/useStore';

export function PageFilesZone({
  onFiles,
}: {
  onFiles: (files: PickedFile[]) => void;
}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <>
      <UploadZone
        label={t('catalogEditor.chooseFiles')}
        hint={t('catalogEditor.chooseFilesHint', {limit: LIMITS.catalogPages})}
        kinds={['pdf', 'image']}
        howMany="many"
        onFiles={onFiles}
      />
      {!isOnline && (
        <Notice
          accent="warning"
          icon="cloud-off-outline"
          title={t('catalogEditor.needsConnection')}
        />
      )}
    </>
  );
}
