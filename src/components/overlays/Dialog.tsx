import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/theme.context';
import {Card} from '../Card';
import {Text} from '../Text';
import {Layer} from './Layer';

interface DialogProps {
  title: string;
  message: string;
  onCancel: () => void;
  /** Its buttons. */
  children: ReactNode;
}

/** A question that has to be answered. For yes or no, use `confirm` from `useOverlays`. */
export function Dialog({
  title,
  message,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Layer label={title} onClose={onCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{backgroundColor: colors.scrim}}
        contentContainerStyle={styles.scrim}>
        <Card isLarge style={styles.dialog}>
          <Text variant="title" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
          <View className="flex-row flex-wrap gap-2 pt-3">{children}</View>
        </Card>
      </ScrollView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
  },
  dialog: {gap: 8, width: '100%', maxWidth: 440, padding: 24},
});
