import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {megabytesAllowed} from '../../../../rules/media';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {UploadZone} from '../../../components/UploadZone';
import {type Uploads, useUploads} from '../../../hooks/useUploads';

export function UploadProgress({progress, stop}: Uploads): ReactElement | null {
  const {t} = useTranslation();
  if (!progress) {
    return null;
  }
  const {done, total, share} = progress;
  const place = Math.min(done + 1, total);
  const label = t('media.uploading', {place, count: total});
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <Text variant="row">{label}</Text>
        <ProgressBar label={label} share={share} />
      </View>
      <Button
        label={t('media.stopUpload')}
        kind="tinted"
        isSmall
        onPress={stop}
      />
    </View>
  );
}

interface UploaderProps {
  label: string;
  kind: 'image' | 'video';
  howMany: 'one' | 'many';
  /** May throw, to refuse the file. */
  onUploaded: (url: string) => void;
}

/** A field's upload zone, its progress, and the files that were refused. */
export function Uploader({
  label,
  kind,
  howMany,
  onUploaded,
}: UploaderProps): ReactElement {
  const {t} = useTranslation();
  const uploads = useUploads(kind, ({url}) => onUploaded(url));
  const failures = [...uploads.outcomes].flatMap(([{name}, {failure}]) =>
    failure ? [`${name}: ${failure}`] : [],
  );
  return (
    <>
      {failures.length > 0 && (
        <Notice
          accent="danger"
          title={t('media.notAdded', {count: failures.length})}
          details={failures}
        />
      )}
      {uploads.progress ? (
        <Card className="p-4">
          <UploadProgress {...uploads} />
        </Card>
      ) : (
        <UploadZone
          label={label}
          hint={t(`media.${kind}Hint`, {limit: megabytesAllowed(kind)})}
          icon={`${kind}-plus-outline`}
          kinds={[kind]}
          howMany={howMany}
          onFiles={files => {
            uploads.forget();
            uploads.start(files);
          }}
        />
      )}
    </>
  );
}
