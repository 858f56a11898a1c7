import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {SIGNATURE_BOX} from '../../../../models/order';
import {PALETTES, RADII} from '../../../utils/theme';

const {width, height} = SIGNATURE_BOX;
const PAPER = PALETTES.light;
const MARGIN = 40;

/** Dark ink on white in either theme, as on the PDF. */
export const SignatureInk = ({path}: {path: string}): ReactElement => (
  <View style={styles.paper}>
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Line
        x1={MARGIN}
        x2={width - MARGIN}
        y1={height - MARGIN}
        y2={height - MARGIN}
        stroke={PAPER.outline}
        strokeDasharray="4 6"
      />
      {path !== '' && (
        <Path
          d={path}
          fill="none"
          stroke={PAPER.text}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  paper: {
    width: '100%',
    aspectRatio: width / height,
    borderWidth: 1,
    borderColor: PAPER.outline,
    borderRadius: RADII.field,
    backgroundColor: PAPER.card,
    pointerEvents: 'none',
  },
});
