import {Platform, Vibration} from 'react-native';
import type {Scanning} from '../../scanning';
import {CodeCamera} from './CodeCamera';
import {Handheld} from './Handheld';

// Android takes waits and lengths in turn. iOS has one length, and takes only waits.
const BUZZES =
  Platform.OS === 'ios'
    ? {hit: [0], miss: [0, 500]}
    : {hit: [0, 60], miss: [0, 200, 120, 200]};

export const scanning: Scanning = {
  Camera: CodeCamera,
  Handheld,
  signal: outcome => Vibration.vibrate(BUZZES[outcome]),
};
