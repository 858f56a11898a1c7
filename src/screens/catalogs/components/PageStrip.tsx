import {memo, type ReactElement, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import type {CatalogPage} from '../../../../models/catalog';
import type {Spread} from '../../../../rules/spreads';
import {Picture} from '../../../components/media/Picture';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/theme.context';
import {RADII} from '../../../utils/theme';
import {CATALOG_ICON} from './PageImage';

const CELL_WIDTH = 56;
const GAP = 4;

export interface PageStripProps {
  pages: readonly CatalogPage[];
  open: Spread;
  onChoose: (index: number) => void;
}

const Thumb = memo(function PageThumb(props: {
  imageUrl: string;
  index: number;
  isOpen: boolean;
  onChoose: (index: number) => void;
}): ReactElement {
  const {imageUrl, index, isOpen, onChoose} = props;
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={t('catalogs.page', {number: index + 1})}
      onPress={() => onChoose(index)}
      style={[styles.cell, isOpen && {backgroundColor: colors.primaryFill}]}>
      <Picture
        url={imageUrl}
        size="thumb"
        icon={CATALOG_ICON}
        style={styles.thumb}
      />
      <Text
        variant="label"
        tone={isOpen ? 'onFill' : 'muted'}
        maxFontSizeMultiplier={1.1}>
        {index + 1}
      </Text>
    </Touchable>
  );
});

const layoutOf = (
  _: unknown,
  index: number,
): {index: number; length: number; offset: number} => ({
  index,
  length: CELL_WIDTH,
  offset: CELL_WIDTH * index,
});

/** Every page in small, with the open ones kept in the middle. Only those near the screen are mounted. */
export function PageStrip({
  pages,
  open,
  onChoose,
}: PageStripProps): ReactElement {
  const {t} = useTranslation();
  const list = useRef<FlatList<CatalogPage>>(null);
  const [width, setWidth] = useState(0);
  const offset = Math.max(
    0,
    (open[0] + open.length / 2) * CELL_WIDTH - width / 2,
  );
  useEffect(
    () => list.current?.scrollToOffset({offset, animated: false}),
    [offset],
  );
  return (
    <FlatList
      ref={list}
      horizontal
      role="group"
      aria-label={t('catalogs.strip')}
      data={pages}
      renderItem={({item, index}) => (
        <Thumb
          imageUrl={item.imageUrl}
          index={index}
          isOpen={open.includes(index)}
          onChoose={onChoose}
        />
      )}
      getItemLayout={layoutOf}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      windowSize={2}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
  cell: {
    alignItems: 'center',
    width: CELL_WIDTH - GAP,
    marginHorizontal: GAP / 2,
    paddingTop: 3,
    paddingBottom: 1,
    borderRadius: RADII.badge,
  },
  thumb: {width: 46, height: 58, borderRadius: RADII.badge - 3},
});
