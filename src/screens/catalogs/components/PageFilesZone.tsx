import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../../../models/limits';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {UploadZone} from '../../../components/UploadZone';
import type {PickedFile} from '../../../device/exchange';

export function PageFilesZone({
  onFiles,
}: {
  onFiles: (files: PickedFile[]) => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <UploadZone
        label={t('catalogEditor.chooseFiles')}
        hint={t('catalogEditor.chooseFilesHint', {limit: LIMITS.catalogPages})}
        kinds={['pdf', 'image']}
        howMany="many"
        onFiles={onFiles}
      />
      <OfflineNotice why={t('catalogEditor.offlineMessage')} />
    </>
  );
}
