import type {View} from 'react-native';
import type {Unsubscribe} from './core-device';

/** Tells a browser that drags on this view are the app's own. Nothing within it can scroll. */
export type ClaimDrags = (view: View) => Unsubscribe;
