import type {ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet, View} from 'react-native';
import {useTheme} from '../context/theme.context';
import {SIZES} from '../utils/theme';

/** A scrolling column of readable width, which keeps its fields clear of the keyboard. */
export function Page({
  maxWidth = SIZES.readable,
  contentContainerStyle,
  ...props
}: ScrollViewProps & {maxWidth?: number; ref?: Ref<ScrollView>}): ReactElement {
  return (
    <ScrollView
      // Lets a keyboard scroll a page that has nothing else to focus.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.page, {maxWidth}, contentContainerStyle]}
      {...props}
    />
  );
}

interface PanesProps {
  start: ReactNode;
  end: ReactNode;
  /** Which pane keeps a fixed width; the other takes the rest. */
  fixed: 'start' | 'end';
  width: number;
}

/** Two panes side by side, for a wide screen. */
export function Panes({start, end, fixed, width}: PanesProps): ReactElement {
  const borderColor = useTheme().colors.divider;
  return (
    <View className="flex-1 flex-row">
      <View style={end && fixed === 'start' ? {width} : styles.rest}>
        {start}
      </View>
      {end ? (
        <View
          style={[
            fixed === 'end' ? {width} : styles.rest,
            start ? styles.end : undefined,
            {borderColor},
          ]}>
          {end}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: 20,
    width: '100%',
    padding: SIZES.pagePadding,
    paddingBottom: 32,
  },
  rest: {flex: 1},
  end: {borderLeftWidth: 1},
});
