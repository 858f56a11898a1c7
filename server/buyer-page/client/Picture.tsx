/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {useState} from 'preact/hooks';
import type {PictureSize} from '../../../models/media';
import {Icon} from './Icon';
import {mediaAddress} from './link';

interface PictureProps {
  id: string | undefined;
  size: PictureSize;
  /** Left out where the text beside it says the same. */
  label?: string;
  onShape?: (ratio: number) => void;
}

/** Loads once it nears the screen, and leaves a placeholder if it cannot. */
export function Picture({id, size, label = '', onShape}: PictureProps): VNode {
  const [failedId, setFailedId] = useState<string>();
  return id && id !== failedId ? (
    <img
      className="picture"
      loading="lazy"
      src={mediaAddress(id, size)}
      alt={label}
      onLoad={({currentTarget: image}) =>
        onShape?.(image.naturalWidth / image.naturalHeight)
      }
      onError={() => setFailedId(id)}
    />
  ) : (
    <span className="picture placeholder">
      <Icon name="picture" />
    </span>
  );
}
