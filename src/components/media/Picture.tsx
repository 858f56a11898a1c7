import {Image} from 'expo-image';
import {type ReactElement, useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import type {Dimensions, PictureSize} from '../../../models/media';
import {useTheme} from '../../context/theme.context';
import {useMediaSource} from '../../hooks/useMediaSource';
import {fileNameOf} from '../../sync/media/file-names';
import {Icon, type IconName} from '../Icon';

const ICON_SIZES: Record<PictureSize, number> = {thumb: 26, display: 56};

interface PictureProps {
  url: string | undefined;
  size: PictureSize;
  fit?: 'cover' | 'contain';
  /** Without one it is decoration. */
  label?: string;
  /** Of the placeholder. */
  icon?: IconName;
  /** It has no size of its own. */
  style?: StyleProp<ViewStyle>;
  /** Only the proportions are sure: a thumbnail stands in until the larger size is here. */
  onSize?: (size: Dimensions) => void;
}

function Content({
  url,
  size,
  fit = 'cover',
  label = '',
  icon = 'image-outline',
  onSize,
}: PictureProps): ReactElement | null {
  const wanted = useMediaSource(fileNameOf(url, size));
  const [needsStandIn, setNeedsStandIn] = useState(false);
  const isAbsent = wanted.place === 'server' || wanted.place === 'nowhere';
  if (isAbsent && size !== 'thumb' && !needsStandIn) {
    setNeedsStandIn(true);
  }
  const standIn = useMediaSource(
    needsStandIn ? fileNameOf(url, 'thumb') : undefined,
  );
  const shown = wanted.place === 'nowhere' ? standIn : wanted;

  if (!shown.source) {
    return shown.place === 'unknown' ? null : (
      <Icon name={icon} size={ICON_SIZES[size]} tone="muted" />
    );
  }
  return (
    <Image
      source={shown.source}
      placeholder={standIn.place === 'device' ? standIn.source : undefined}
      contentFit={fit}
      placeholderContentFit={fit}
      // The media folder is the cache, and a picture that can be zoomed needs all its pixels.
      cachePolicy="none"
      allowDownscaling={size === 'thumb'}
      loading="eager"
      draggable={false}
      accessible={label !== ''}
      accessibilityLabel={label}
      onLoad={({source: {width, height}}) => onSize?.({width, height})}
      onError={shown.onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** One of our images, from the device if it is there. Anything else is a placeholder. */
export function Picture({style, ...props}: PictureProps): ReactElement {
  const backgroundColor = useTheme().colors.raised;
  return (
    <View style={[styles.frame, {backgroundColor}, style]}>
      <Content key={`${props.url} ${props.size}`} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
