import {type ReactElement, useContext, useRef} from 'react';
import type {TextInput} from 'react-native';
import {findTypedScan, type Keystroke} from '../../rules/handheld';
import {ScanContext} from '../context/scan.context';
import {Input, type InputProps} from './Input';

/** On a screen that takes scans, a code scanned into this field is taken out again and handed on. */
export function ScanProofInput(props: Omit<InputProps, 'ref'>): ReactElement {
  const taker = useContext(ScanContext);
  const field = useRef<TextInput>(null);
  const strokes = useRef<Keystroke[]>([]);
  if (!taker) {
    return <Input {...props} />;
  }
  return (
    <Input
      {...props}
      ref={field}
      onFocus={event => {
        strokes.current = [];
        props.onFocus?.(event);
      }}
      onChangeText={text => {
        strokes.current.push({before: props.value ?? '', at: Date.now()});
        props.onChangeText?.(text);
      }}
      onSubmitEditing={event => {
        const entered = {text: event.nativeEvent.text, at: Date.now()};
        const scan = findTypedScan(strokes.current, entered, taker.isKnown);
        if (scan) {
          props.onChangeText?.(scan.before);
          // At once, or the next scan would begin in this field and end outside it.
          field.current?.blur();
          taker.take(scan.code);
        } else {
          props.onSubmitEditing?.(event);
        }
      }}
    />
  );
}
