import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import type {FieldProps} from '../../../components/fields/FieldFrame';
import {CompanyLogo} from '../../../components/media/CompanyLogo';
import {OneFileField} from './OneFileField';

export function LogoField(props: FieldProps<string | undefined>): ReactElement {
  const {t} = useTranslation();
  return (
    <OneFileField
      {...props}
      kind="image"
      addLabel={t('media.addLogo')}
      removeLabel={t('media.removeLogo')}
      renderFile={url => (
        <Card className="items-center p-4">
          <CompanyLogo url={url} label={props.label} />
        </Card>
      )}
    />
  );
}
