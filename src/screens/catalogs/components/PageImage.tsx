import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CatalogPage} from '../../../../models/catalog';
import {Picture} from '../../../components/media/Picture';
import type {OnMeasured} from '../hooks/usePageShapes';

export const CATALOG_ICON = 'book-open-page-variant-outline';

export interface PageImageProps {
  page: CatalogPage;
  index: number;
  onMeasured: OnMeasured;
}

/** Fills a box that has the page's shape. */
export function PageImage({
  page,
  index,
  onMeasured,
}: PageImageProps): ReactElement {
  const {t} = useTranslation();
  const {imageUrl, width, height} = page;
  return (
    <Picture
      url={imageUrl}
      size="display"
      icon={CATALOG_ICON}
      label={t('catalogs.page', {number: index + 1})}
      onSize={width && height ? undefined : size => onMeasured(imageUrl, size)}
      style={StyleSheet.absoluteFill}
    />
  );
}
