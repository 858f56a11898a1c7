import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {clamp} from '../../../rules/clamp';
import {PALETTES, RADII} from '../../utils/theme';
import {Picture} from './Picture';

const HEIGHT = 68;
const WIDEST = 3;

/** On white in either theme, as on the paper that it was drawn for. A wordmark gets the width that it needs. */
export function CompanyLogo(props: {
  url: string;
  label?: string;
}): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <View style={styles.plate}>
      <Picture
        {...props}
        size="thumb"
        fit="contain"
        icon="storefront-outline"
        onSize={({width, height}) => setAspectRatio(width / height)}
        style={[styles.logo, {width: HEIGHT * clamp(aspectRatio, 1, WIDEST)}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    padding: 8,
    borderRadius: RADII.largeCard,
    backgroundColor: PALETTES.light.card,
  },
  logo: {height: HEIGHT, backgroundColor: 'transparent'},
});
