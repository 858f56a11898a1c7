import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/Button';
import {useTheme} from '../../../context/theme.context';

/** Nothing but the pages, and the way back. */
export function FullScreen(props: {
  onLeave: () => void;
  children: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <SafeAreaView style={[styles.fill, {backgroundColor: colors.page}]}>
      <StatusBar hidden={useIsFocused()} />
      <View style={styles.fill}>
        {props.children}
        <View className="absolute bottom-2 right-2">
          <IconButton
            label={t('catalogs.leaveFullScreen')}
            icon="fullscreen-exit"
            kind="filled"
            onPress={props.onLeave}
          />
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
