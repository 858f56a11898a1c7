import {type ReactElement, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {IconTile} from '../../../components/Icon';
import {Picture} from '../../../components/media/Picture';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/theme.context';
import {RADII} from '../../../utils/theme';

const SIDE = 56;
const RING = 2;
const GAP = 4;
const STEP = SIDE + 4 * RING + GAP;

interface GalleryStripProps {
  imageUrls: readonly string[];
  /** One more than the images if there is a video. */
  count: number;
  index: number;
  onIndexChange: (index: number) => void;
}

export function GalleryStrip({
  imageUrls,
  count,
  index,
  onIndexChange,
}: GalleryStripProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const strip = useRef<ScrollView>(null);
  useEffect(
    () => strip.current?.scrollTo({x: Math.max(index - 2, 0) * STEP}),
    [index],
  );
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}>
      {Array.from({length: count}, (_, at) => (
        <Touchable
          key={at}
          aria-label={
            imageUrls[at]
              ? t('media.showPicture', {place: at + 1})
              : t('media.video')
          }
          onPress={() => onIndexChange(at)}
          style={[styles.ring, at === index && {borderColor: colors.primary}]}>
          {imageUrls[at] ? (
            <Picture url={imageUrls[at]} size="thumb" style={styles.thumb} />
          ) : (
            <IconTile name="play" size={SIDE} />
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0},
  tiles: {gap: GAP},
  ring: {
    padding: RING,
    borderWidth: RING,
    borderColor: 'transparent',
    borderRadius: RADII.stepper + 2 * RING,
  },
  thumb: {width: SIDE, height: SIDE, borderRadius: RADII.stepper},
});
