import type {ReactElement, ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useTheme} from '../../context/theme.context';
import {Page} from '../Page';
import {KeyboardRoom} from './KeyboardRoom';

interface BareScreenProps {
  /** Drawn behind the content, from edge to edge. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** A centred column with no header, for the screens outside the navigator. */
export function BareScreen({
  backdrop,
  children,
}: BareScreenProps): ReactElement {
  const {colors, scheme} = useTheme();
  return (
    <View style={[styles.fill, {backgroundColor: colors.page}]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {backdrop}
      <KeyboardRoom style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <Page maxWidth={480} contentContainerStyle={styles.centred}>
            {children}
          </Page>
        </SafeAreaView>
      </KeyboardRoom>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  centred: {justifyContent: 'center'},
});
