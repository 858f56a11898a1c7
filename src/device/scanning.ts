import type {ComponentType} from 'react';

export type CameraFault = 'denied' | 'missing' | 'failed';

export interface CodeCameraProps {
  /** Called for every frame that was read, also one with no code. The code aimed at comes first. */
  onFrame: (codes: string[]) => void;
  onFault: (fault: CameraFault) => void;
}

export interface HandheldProps {
  onCode: (code: string) => void;
}

export interface Scanning {
  /** Fills its parent, and reads EAN-13, UPC-A and Code128 while it is mounted. It asks for permission. */
  Camera: ComponentType<CodeCameraProps>;
  /** Draws nothing. It hears a handheld scanner while no field has the focus. */
  Handheld: ComponentType<HandheldProps>;
  /** For a rep who is looking at the shelf: once for a hit, twice for a miss. */
  signal(outcome: 'hit' | 'miss'): void;
}
