import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Product} from '../../../../models/product';
import {Button, IconButton} from '../../../components/Button';
import {DragSurface} from '../../../components/DragSurface';
import {Pager} from '../../../components/media/Pager';
import {Picture} from '../../../components/media/Picture';
import {Zoom} from '../../../components/media/Zoom';
import {Layer} from '../../../components/overlays/Layer';
import {useTheme} from '../../../context/theme.context';
import {RADII} from '../../../utils/theme';
import {GalleryStrip} from './GalleryStrip';
import {Video} from './Video';

export const slideCountOf = ({imageUrls, videoUrl}: Product): number =>
  imageUrls.length + (videoUrl ? 1 : 0);

function Photo({url, label}: {url: string; label: string}): ReactElement {
  const [aspectRatio, setAspectRatio] = useState<number>();
  return (
    <Zoom aspectRatio={aspectRatio}>
      <Picture
        url={url}
        size="display"
        fit="contain"
        label={label}
        onSize={({width, height}) => setAspectRatio(width / height)}
        style={styles.photo}
      />
    </Zoom>
  );
}

function FullScreen(props: {
  label: string;
  onClose: () => void;
  children: ReactNode;
}): ReactElement {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const ground = {
    paddingTop: top,
    paddingBottom: bottom + 12,
    paddingLeft: left,
    paddingRight: right,
    backgroundColor: useTheme().colors.page,
  };
  return (
    <Layer label={props.label} onClose={props.onClose}>
      <GestureHandlerRootView style={[styles.fill, ground]}>
        {props.children}
      </GestureHandlerRootView>
    </Layer>
  );
}

export interface GalleryView {
  slide: number;
  isFullScreen: boolean;
}

interface GalleryProps {
  product: Product;
  view: GalleryView;
  onChange: (view: GalleryView) => void;
  /** Of the picture, in a page that scrolls. Elsewhere the gallery fills its parent. */
  heightInScroll?: number;
}

/** A product's pictures, and then its video. */
export function Gallery({
  product,
  view,
  onChange,
  heightInScroll,
}: GalleryProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isFocused = useIsFocused();
  const {isFullScreen} = view;
  const choose = (slide: number): void => onChange({...view, slide});
  const switchSize = (): void =>
    onChange({...view, isFullScreen: !isFullScreen});
  const {name, imageUrls, videoUrl} = product;
  const count = slideCountOf(product);
  const index = Math.min(view.slide, count - 1);
  const place = {count, index, onIndexChange: choose};
  const height = isFullScreen ? undefined : heightInScroll;
  const label = t('media.gallery', {name});

  function renderSlide(at: number): ReactNode {
    const url = imageUrls[at];
    const total = imageUrls.length;
    return url ? (
      <Photo
        url={url}
        label={t('media.pictureOf', {name, place: at + 1, total})}
      />
    ) : (
      videoUrl && (
        <Video
          key={videoUrl}
          url={videoUrl}
          label={t('media.videoOf', {name})}
          posterUrl={imageUrls[0]}
          isInSight={isFocused && at === index}
        />
      )
    );
  }

  const Enlarge = count > 1 ? IconButton : Button;
  const Stage = height ? View : DragSurface;
  const gallery = (
    <View className={height ? 'gap-3' : 'flex-1 gap-3'}>
      <Stage
        style={[
          height ? {height} : styles.fill,
          !isFullScreen && styles.stage,
        ]}>
        <Pager
          {...place}
          label={label}
          renderPage={renderSlide}
          isInScroll={height !== undefined}
          takesFocus={isFullScreen}
        />
        {isFullScreen && (
          <View style={[styles.corner, {backgroundColor: colors.scrim}]}>
            <IconButton
              label={t('common.close')}
              icon="close"
              kind="onFill"
              onPress={switchSize}
            />
          </View>
        )}
      </Stage>
      <View className="flex-row items-center justify-center gap-2">
        {count > 1 && <GalleryStrip {...place} imageUrls={imageUrls} />}
        {!isFullScreen && (
          <Enlarge
            label={t('media.fullScreen')}
            icon="arrow-expand"
            kind="quiet"
            isSmall
            onPress={switchSize}
          />
        )}
      </View>
    </View>
  );
  return isFullScreen && isFocused ? (
    <FullScreen label={label} onClose={switchSize}>
      {gallery}
    </FullScreen>
  ) : (
    gallery
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  stage: {borderRadius: RADII.largeCard, overflow: 'hidden'},
  photo: {flex: 1, borderRadius: RADII.largeCard},
  corner: {position: 'absolute', top: 12, right: 12, borderRadius: RADII.field},
});
