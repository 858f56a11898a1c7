import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/theme.context';
import {SIZES} from '../utils/theme';

/** Keeps a screen's main action in view under what scrolls. */
export function FootBar({children}: {children: ReactNode}): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: colors.card, borderColor: colors.divider},
      ]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignItems: 'center', borderTopWidth: 1},
  content: {
    gap: 10,
    width: '100%',
    maxWidth: SIZES.readable,
    paddingHorizontal: SIZES.pagePadding,
    paddingVertical: 12,
  },
});
