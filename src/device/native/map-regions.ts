import type {LatLng, Region} from 'react-native-maps';
import {clamp} from '../../../rules/clamp';
import {
  boxInView,
  type Camera,
  type Point,
  project,
  type Size,
  unproject,
  zoomFor,
} from '../../features/map/camera';

export function toLatLng(point: Point): LatLng {
  const {lat, lng} = unproject(point);
  // A tile's overlap reaches past the date line, where MapKit takes no coordinate.
  return {latitude: lat, longitude: clamp(lng, -180, 180)};
}

export function regionOf(camera: Camera, size: Size): Region {
  const [northWest, southEast] = boxInView(camera, size);
  return {
    ...toLatLng(camera),
    latitudeDelta: unproject(northWest).lat - unproject(southEast).lat,
    longitudeDelta: (southEast.x - northWest.x) * 360,
  };
}

export const cameraOf = (region: Region, {width}: Size): Camera => ({
  ...project({lat: region.latitude, lng: region.longitude}),
  // MapKit's spans waver, and a pan must not count as a zoom.
  zoom: Number(zoomFor(region.longitudeDelta / 360, width).toFixed(1)),
});
