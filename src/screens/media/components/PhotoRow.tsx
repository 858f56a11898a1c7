import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Product} from '../../../../models/product';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Picture} from '../../../components/media/Picture';
import {Text} from '../../../components/Text';
import type {PickedFile} from '../../../device/exchange';
import type {UploadOutcome} from '../../../hooks/useUploads';
import {RADII} from '../../../utils/theme';

export interface ChosenPhoto {
  file: PickedFile;
  /** Those whose SKU is in the file's name. */
  candidates: Product[];
}

export const productOf = ({candidates}: ChosenPhoto): Product | undefined =>
  candidates.length === 1 ? candidates[0] : undefined;

export function PhotoRow({
  photo,
  url,
  failure,
}: UploadOutcome & {photo: ChosenPhoto}): ReactElement {
  const {t} = useTranslation();
  const product = productOf(photo);
  const skus = photo.candidates.map(({sku}) => sku).join(t('media.photos.or'));
  const whyNone = skus
    ? t('media.photos.ambiguous', {skus})
    : t('media.photos.noSku');
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <Picture
        url={url}
        size="thumb"
        icon={product ? undefined : 'image-off-outline'}
        style={styles.thumb}
      />
      <View className="flex-1">
        <Text variant="row" numberOfLines={2} selectable>
          {photo.file.name}
        </Text>
        <Text variant="small" tone={failure ? 'danger' : 'muted'}>
          {failure ?? (product ? `${product.name} · ${product.sku}` : whyNone)}
        </Text>
      </View>
      {url && (
        <Badge
          label={t('media.photos.states.added')}
          accent="success"
          icon="check"
        />
      )}
      {failure && (
        <Badge label={t('media.photos.states.failed')} accent="danger" />
      )}
      {!product && (
        <Badge label={t('media.photos.states.unmatched')} accent="warning" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  thumb: {width: 48, height: 48, borderRadius: RADII.tile},
});
