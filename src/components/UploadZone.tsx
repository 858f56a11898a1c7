import {type ReactElement, useEffect, useRef} from 'react';
import {StyleSheet, type View} from 'react-native';
import {useDevice} from '../context/device.context';
import {useTheme} from '../context/theme.context';
import type {FileKind, PickedFile} from '../device/exchange';
import {useAttempt} from '../hooks/useAttempt';
import {RADII} from '../utils/theme';
import {type IconName, IconTile} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface UploadZoneProps {
  label: string;
  hint: string;
  icon?: IconName;
  kinds: readonly FileKind[];
  howMany: 'one' | 'many';
  /** Never called with none. */
  onFiles: (files: [PickedFile, ...PickedFile[]]) => void;
}

/** Tap to choose files, or on a laptop drop them on it. */
export function UploadZone({
  label,
  hint,
  icon,
  kinds,
  howMany,
  onFiles,
}: UploadZoneProps): ReactElement {
  const {colors} = useTheme();
  const {filePicker} = useDevice();
  const attempt = useAttempt();
  const zone = useRef<View>(null);

  function take([first, ...rest]: PickedFile[]): void {
    if (first) {
      onFiles(howMany === 'one' ? [first] : [first, ...rest]);
    }
  }
  useEffect(() =>
    zone.current ? filePicker.watchDrops?.(zone.current, take) : undefined,
  );

  return (
    <Touchable
      ref={zone}
      aria-label={label}
      onPress={() => attempt(() => filePicker.pick(kinds, howMany), take)}
      style={[
        styles.zone,
        {borderColor: colors.primary, backgroundColor: colors.tint.primary},
      ]}>
      <IconTile name={icon ?? 'cloud-upload-outline'} size={48} />
      <Text variant="row" tone="primary" className="pt-1 text-center">
        {label}
      </Text>
      <Text variant="small" tone="soft" className="text-center">
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  zone: {
    alignItems: 'center',
    gap: 4,
    padding: 24,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.chip,
  },
});
