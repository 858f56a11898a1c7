import {type ReactElement, useEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';
import {useDevice} from '../context/device.context';

/** Fills its parent, around something that takes drags in every direction, so that the tap after a drag is not lost. */
export function DragSurface(props: ViewProps): ReactElement {
  const {claimDrags} = useDevice();
  const view = useRef<View>(null);
  useEffect(() => (view.current ? claimDrags?.(view.current) : undefined), [claimDrags]);
  return <View ref={view} className="flex-1" {...props} />;
}
