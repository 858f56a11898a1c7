import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

export type Fact = [label: string, value: string | undefined];

/** Labelled values, as many abreast as fit. One with no value is left out. */
export function Facts({facts}: {facts: readonly Fact[]}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-4">
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} style={styles.fact}>
            <Text variant="label" tone="muted">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {minWidth: 145, maxWidth: '100%', gap: 2},
});
