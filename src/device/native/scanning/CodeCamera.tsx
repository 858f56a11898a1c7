import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {
  Camera,
  type CameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import {
  type Barcode,
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type {CameraFault, CodeCameraProps} from '../../scanning';

// Another array would make another output, and restart the camera.
const FORMATS: TargetBarcodeFormat[] = ['ean-13', 'upc-a', 'code-128'];

const areaOf = ({boundingBox: box}: Barcode): number =>
  Math.abs((box.right - box.left) * (box.bottom - box.top));

const nearestFirst = (barcodes: readonly Barcode[]): string[] =>
  [...barcodes]
    .sort((a, b) => areaOf(b) - areaOf(a))
    .flatMap(barcode => barcode.rawValue ?? []);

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
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: barcodes => onFrame(nearestFirst(barcodes)),
    // This is about one frame, and the next may well be read.
    onError: () => onFrame([]),
  });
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
