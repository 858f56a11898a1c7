import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import type {FieldProps} from '../../../components/fields/FieldFrame';
import {OneFileField} from './OneFileField';
import {Video} from './Video';

export function VideoField(
  props: FieldProps<string | undefined>,
): ReactElement {
  const {t} = useTranslation();
  return (
    <OneFileField
      {...props}
      kind="video"
      addLabel={t('media.addVideo')}
      removeLabel={t('media.removeVideo')}
      renderFile={url => (
        <Card className="h-52 overflow-hidden">
          <Video key={url} url={url} label={props.label} />
        </Card>
      )}
    />
  );
}
