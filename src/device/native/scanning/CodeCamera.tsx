import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {
  Camera,
  type CameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import type {CameraFault, CodeCameraProps} from '../../scanning';
import {useCodeOutput} from './code-output';

async function findCamera(): Promise<CameraDevice | CameraFault> {
  const status = VisionCamera.cameraPermissionStatus;
  const isAllowed =
    status === 'not-determined'
      ? await VisionCamera.requestCameraPermission()
      : status === 'authorized';
  if (!isAllowed) {
    return 'denied';
  }
  const factory = await VisionCamera.createDeviceFactory();
  return (
    factory.getDefaultCamera('back') ?? factory.cameraDevices[0] ?? 'missing'
  );
}

export function CodeCamera({
  onFrame,
  onFault,
}: CodeCameraProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const [isInFront, setInFront] = useState(true);
  const output = useCodeOutput(onFrame);
  const start = useEffectEvent((found: CameraDevice | CameraFault) =>
    typeof found === 'string' ? onFault(found) : setDevice(found),
  );

  useEffect(() => {
    findCamera().then(
      found => start(found),
      () => start('failed'),
    );
    const watching = AppState.addEventListener('change', state =>
      setInFront(state === 'active'),
    );
    return () => watching.remove();
  }, []);

  return device ? (
    <Camera
      device={device}
      outputs={[output]}
      isActive={isInFront}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={() => onFault('failed')}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
