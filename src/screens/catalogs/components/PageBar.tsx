import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/theme.context';
import {useLayout} from '../../../hooks/useLayout';
import {PageStrip, type PageStripProps} from './PageStrip';

function PageTurner({pages, open, onChoose}: PageStripProps): ReactElement {
  const {t} = useTranslation();
  const {isCompact} = useLayout();
  const [first, last = first] = open;
  const numbers = {first: first + 1, last: last + 1, count: pages.length};
  return (
    <View className="flex-row items-center">
      <IconButton
        label={t('catalogs.previous')}
        icon="chevron-left"
        disabled={first === 0}
        onPress={() => onChoose(first - 1)}
      />
      <Text
        variant="smallBold"
        aria-live="polite"
        maxFontSizeMultiplier={1.1}
        style={[styles.numbers, !isCompact && styles.roomy]}>
        {t(last > first ? 'catalogs.spreadOf' : 'catalogs.pageOf', numbers)}
      </Text>
      <IconButton
        label={t('catalogs.next')}
        icon="chevron-right"
        disabled={last === pages.length - 1}
        onPress={() => onChoose(last + 1)}
      />
    </View>
  );
}

/** Under the pages: the way to any other page, and `children` at its end. */
export function PageBar({
  children,
  ...strip
}: PageStripProps & {children: ReactNode}): ReactElement {
  const {colors} = useTheme();
  const {isCompact} = useLayout();
  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: colors.card, borderColor: colors.divider},
      ]}>
      {isCompact && <PageStrip {...strip} />}
      <View className="flex-row items-center gap-1 pr-2.5">
        <PageTurner {...strip} />
        <View className="flex-1">{!isCompact && <PageStrip {...strip} />}</View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {gap: 4, padding: 6, borderTopWidth: 1},
  numbers: {textAlign: 'center', fontVariant: ['tabular-nums']},
  roomy: {minWidth: 76},
});
