import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';
import type * as MlKit from 'react-native-vision-camera-barcode-scanner';
import type {CodeCameraProps} from '../../scanning';

type OnFrame = CodeCameraProps['onFrame'];

// Another array would make another output, and restart the camera. iOS reads a UPC-A as its EAN-13.
const IOS_TYPES: ScannedObjectType[] = ['ean-13', 'code-128'];
const ANDROID_FORMATS: MlKit.TargetBarcodeFormat[] = [
  'ean-13',
  'upc-a',
  'code-128',
];

const EMPTY_FRAME_EVERY_MS = 150;

const nearestFirst = (codes: {value?: string; area: number}[]): string[] =>
  codes
    .sort((a, b) => Math.abs(b.area) - Math.abs(a.area))
    .flatMap(code => code.value ?? []);

function useAppleOutput(onFrame: OnFrame): CameraOutput {
  // iOS says nothing of a frame with no code, so nothing would tell that a code was taken away.
  const reportEmptyFrame = useEffectEvent(() => onFrame([]));
  useEffect(() => {
    const timer = setInterval(() => reportEmptyFrame(), EMPTY_FRAME_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  return useObjectOutput({
    types: IOS_TYPES,
    onObjectsScanned: objects =>
      onFrame(
        nearestFirst(
          objects.filter(isScannedCode).map(({value, boundingBox: box}) => ({
            value,
            area: box.width * box.height,
          })),
        ),
      ),
  });
}

function useMlKitOutput(onFrame: OnFrame): CameraOutput {
  // On iOS ML Kit cannot be kept from reporting to Google. It is not linked there, and importing it throws.
  const {
    useBarcodeScannerOutput,
  }: typeof MlKit = require('react-native-vision-camera-barcode-scanner');
  return useBarcodeScannerOutput({
    barcodeFormats: ANDROID_FORMATS,
    onBarcodeScanned: barcodes =>
      onFrame(
        nearestFirst(
          barcodes.map(({rawValue, boundingBox: box}) => ({
            value: rawValue,
            area: (box.right - box.left) * (box.bottom - box.top),
          })),
        ),
      ),
    // This is about one frame, and the next may well be read.
    onError: () => onFrame([]),
  });
}

/** The camera's output that reads barcodes. */
export const useCodeOutput =
  Platform.OS === 'ios' ? useAppleOutput : useMlKitOutput;
