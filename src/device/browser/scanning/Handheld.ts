import {useEffect, useEffectEvent} from 'react';
import {PAUSE_MS} from '../../../../rules/handheld';
import type {HandheldProps} from '../../scanning';
import {openSpeaker} from './signal';

const AFTER_OPENING_MS = 400;
const FIELDS = 'input:not([type=checkbox]), textarea, select';

/** A field tells scans from typing by itself. Ctrl with Alt is AltGr, which types. */
const isForOthers = ({
  target,
  metaKey,
  ctrlKey,
  altKey,
}: KeyboardEvent): boolean =>
  (target instanceof Element && target.matches(FIELDS)) ||
  metaKey ||
  (ctrlKey && !altKey);

export function Handheld({onCode}: HandheldProps): null {
  const report = useEffectEvent(onCode);
  useEffect(() => {
    const timer = setTimeout(openSpeaker, AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    let code = '';
    let lastKeyAt = 0;
    function hear(event: KeyboardEvent): void {
      const {key, timeStamp} = event;
      if (isForOthers(event)) {
        return;
      }
      code = timeStamp - lastKeyAt > PAUSE_MS ? '' : code;
      lastKeyAt = timeStamp;
      // Either of these would press the button that was tapped last.
      if (code && (key === 'Enter' || key === ' ')) {
        event.preventDefault();
        event.stopPropagation();
      }
      if (code && key === 'Enter') {
        report(code);
        code = '';
      } else if (key.length === 1) {
        code = (code + key).trimStart();
      }
    }
    addEventListener('keydown', hear, {capture: true});
    return () => removeEventListener('keydown', hear, {capture: true});
  }, []);
  return null;
}
