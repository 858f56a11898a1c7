import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createViewfinder} from '../../../../rules/scanning';
import {Text} from '../../../components/Text';
import {useDevice} from '../../../context/device.context';
import {useTheme} from '../../../context/theme.context';
import type {CameraFault} from '../../../device/scanning';
import {RADII} from '../../../utils/theme';

interface ViewfinderProps {
  onCode: (code: string) => void;
  onFault: (fault: CameraFault) => void;
}

export function Viewfinder({onCode, onFault}: ViewfinderProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {scanning, now} = useDevice();
  const isOnTop = useIsFocused();
  const [see] = useState(createViewfinder);

  function readFrame(codes: string[]): void {
    const code = see(codes, now());
    if (code) {
      onCode(code);
    }
  }

  return (
    <View style={[styles.stage, {backgroundColor: colors.scrim}]}>
      {isOnTop && <scanning.Camera onFrame={readFrame} onFault={onFault} />}
      <View style={styles.guide}>
        <View
          style={[
            styles.frame,
            {
              borderColor: colors.onFill,
              boxShadow: `0 0 0 1200px ${colors.fillShade}`,
            },
          ]}
        />
        <View style={[styles.advice, {backgroundColor: colors.scrim}]}>
          <Text variant="smallBold" tone="onFill">
            {t('scanner.aim')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, borderRadius: RADII.largeCard, overflow: 'hidden'},
  guide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: {
    width: '78%',
    height: '46%',
    borderWidth: 3,
    borderRadius: RADII.largeCard,
  },
  advice: {
    position: 'absolute',
    bottom: 14,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.chip,
  },
});
