import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Product} from '../../../../models/product';
import {Picture} from '../../../components/media/Picture';
import {RADII} from '../../../utils/theme';

/** A product's first picture: a square, or without `side` as large as there is room for. */
export const ProductPicture = memo(function FirstPicture({
  product,
  side,
}: {
  product: Product | undefined;
  side?: number;
}): ReactElement {
  return (
    <Picture
      url={product?.imageUrls[0]}
      size="thumb"
      icon="package-variant-closed"
      style={[styles.picture, side ? {width: side, height: side} : styles.fill]}
    />
  );
});

const styles = StyleSheet.create({
  picture: {borderRadius: RADII.tile},
  fill: {flex: 1},
});
