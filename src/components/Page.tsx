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

/** Two panes side by side. Either can be left out, and the other stays mounted, so turning a tablet closes no form. */
export function Panes({fixed, width, ...panes}: PanesProps): ReactElement {
  const borderColor = useTheme().colors.divider;
  const areBoth = Boolean(panes.start && panes.end);
  const renderPane = (side: PanesProps['fixed']): ReactNode =>
    panes[side] ? (
      <View
        style={[
          areBoth && side === fixed ? {width} : styles.rest,
          areBoth && side === 'end' && styles.end,
          {borderColor},
        ]}>
        {panes[side]}
      </View>
    ) : null;
  return (
    <View className="flex-1 flex-row">
      {renderPane('start')}
      {renderPane('end')}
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
