import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../../models/order';
import {Button} from '../../../components/Button';
import {PdfSheet} from './PdfSheet';

export function PdfButton({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={t('documents.pdf')}
        icon="file-pdf-box"
        kind="tinted"
        isSmall
        onPress={() => setOpen(true)}
      />
      {isOpen && <PdfSheet order={order} onClose={() => setOpen(false)} />}
    </>
  );
}
