import {type ReactElement, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Card, Section} from '../../../components/Card';
import type {FieldProps} from '../../../components/fields/FieldFrame';
import {Picture} from '../../../components/media/Picture';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/theme.context';
import {withImage} from '../../../features/media/media.thunks';
import {useLayout} from '../../../hooks/useLayout';
import {RADII} from '../../../utils/theme';
import {Uploader} from './Uploader';

interface ImageTileProps {
  urls: readonly string[];
  at: number;
  onChange: (urls: string[]) => void;
}

function ImageTile({urls, at, onChange}: ImageTileProps): ReactElement {
  const {t} = useTranslation();
  const backgroundColor = useTheme().colors.primaryFill;
  const place = at + 1;
  const others = urls.filter((_, index) => index !== at);
  const moveTo = (index: number): void =>
    onChange([
      ...others.slice(0, index),
      ...urls.slice(at, place),
      ...others.slice(index),
    ]);
  return (
    <Card className="overflow-hidden">
      <Picture
        url={urls[at]}
        size="thumb"
        label={t('media.showPicture', {place})}
        style={styles.picture}
      />
      {at === 0 && (
        <View style={[styles.main, {backgroundColor}]}>
          <Text variant="label" tone="onFill">
            {t('media.mainImage')}
          </Text>
        </View>
      )}
      <View className="flex-row justify-between">
        <IconButton
          label={t('media.moveEarlier', {place})}
          icon="arrow-left"
          disabled={at === 0}
          onPress={() => moveTo(at - 1)}
        />
        <IconButton
          label={t('media.removeImage', {place})}
          icon="trash-can-outline"
          onPress={() => onChange(others)}
        />
        <IconButton
          label={t('media.moveLater', {place})}
          icon="arrow-right"
          disabled={place === urls.length}
          onPress={() => moveTo(at + 1)}
        />
      </View>
    </Card>
  );
}

/** A product's pictures. The first is the one that lists show. */
export function ImagesField({
  label,
  value,
  onChange,
}: FieldProps<string[]>): ReactElement {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  // An upload outlasts the render that began it, and two can end before the next.
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  }, [value]);

  return (
    <Section title={label}>
      {value.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {value.map((url, at) => (
            <View
              key={value.indexOf(url) === at ? url : at}
              className={isCompact ? 'w-1/2 p-1' : 'w-1/4 p-1'}>
              <ImageTile urls={value} at={at} onChange={onChange} />
            </View>
          ))}
        </View>
      )}
      <Uploader
        label={t('media.addImages')}
        kind="image"
        howMany="many"
        onUploaded={url => {
          latest.current = withImage(latest.current, url);
          onChange(latest.current);
        }}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: {aspectRatio: 1},
  main: {
    position: 'absolute',
    top: 8,
    left: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.badge,
  },
});
