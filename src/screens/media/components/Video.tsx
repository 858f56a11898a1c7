import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {useTapOnly} from '../../../components/media/drag-guard';
import {useHeldSwipe} from '../../../components/media/pager.context';
import {Picture} from '../../../components/media/Picture';
import {Text} from '../../../components/Text';
import {useDevice} from '../../../context/device.context';
import {useTheme} from '../../../context/theme.context';
import type {MediaSource} from '../../../device/media';
import {useMediaSource} from '../../../hooks/useMediaSource';
import {fileNameOf} from '../../../sync/media/file-names';

interface VideoProps {
  url: string;
  label: string;
  posterUrl?: string;
  /** It stops when it goes out of sight. */
  isInSight?: boolean;
}

/** Fills its parent with a poster, and plays on a tap. Key it by its address. */
export function Video({
  url,
  label,
  posterUrl,
  isInSight = true,
}: VideoProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {VideoView} = useDevice();
  const tapOnly = useTapOnly();
  const {source, place} = useMediaSource(fileNameOf(url, 'mp4'));
  // The source is kept from the tap on, so that a download that ends does not restart the video.
  const [playing, setPlaying] = useState<MediaSource | 'failed'>();
  const onError = useCallback(() => setPlaying('failed'), []);
  const isPlaying = typeof playing === 'object';
  const backgroundColor = source && !playing ? colors.fillShade : colors.scrim;
  useHeldSwipe(isPlaying);
  if (playing && !isInSight) {
    setPlaying(undefined);
  }

  return (
    <View className="flex-1">
      {posterUrl && !isPlaying && (
        <Picture
          url={posterUrl}
          size="display"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.shade, {backgroundColor}]}>
        {isPlaying ? (
          <VideoView label={label} source={playing} onError={onError} />
        ) : (
          <View className="items-center gap-3 p-4">
            {(playing ?? place === 'nowhere') && (
              <>
                <Icon name="video-off-outline" size={40} tone="onFill" />
                <Text variant="row" tone="onFill" className="text-center">
                  {t(source ? 'media.videoFailed' : 'media.videoMissing')}
                </Text>
              </>
            )}
            {source && (
              <Button
                label={t(playing ? 'common.retry' : 'media.play')}
                icon="play"
                onPress={tapOnly(() => setPlaying(source))}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: {flex: 1, justifyContent: 'center'},
});
