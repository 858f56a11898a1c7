import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {SvgMap} from '../../components/map/SvgMap';
import type {MapViewProps} from '../map-view';

export function MapView(props: MapViewProps): ReactElement {
  if (Platform.OS === 'ios') {
    // On Android react-native-maps would need Google. It is not linked there, and importing it throws.
    const {MapKitView}: typeof import('./MapKitView') = require('./MapKitView');
    return <MapKitView {...props} />;
  }
  return <SvgMap {...props} />;
}
