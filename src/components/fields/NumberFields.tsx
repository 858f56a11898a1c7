import {type ReactElement, useState} from 'react';
import {fromTyped, toTyped} from '../../utils/typed-numbers';
import type {FieldProps} from './FieldFrame';
import {TextField, type TypingProps} from './TextField';

/** Money or a percentage, typed with the locale's decimal separator. */
export function DecimalField({
  value,
  onChange,
  ...props
}: FieldProps<string | undefined> & TypingProps): ReactElement {
  const [typed, setTyped] = useState('');
  // What was typed stays as it is for as long as it means the value.
  const shown =
    fromTyped(typed) === (value ?? '') ? typed : toTyped(value ?? '');
  return (
    <TextField
      inputMode="decimal"
      {...props}
      value={shown}
      onChange={text => {
        setTyped(text);
        onChange(fromTyped(text) || undefined);
      }}
    />
  );
}

function readWhole(typed: string): number | undefined {
  const text = typed.trim();
  if (text === '') {
    return undefined;
  }
  return /^-?\d+$/.test(text) ? Number(text) : NaN;
}

export function WholeNumberField({
  value,
  onChange,
  ...props
}: FieldProps<number | undefined> & TypingProps): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      inputMode="numeric"
      {...props}
      value={Object.is(readWhole(typed), value) ? typed : String(value ?? '')}
      onChange={text => {
        setTyped(text);
        onChange(readWhole(text));
      }}
    />
  );
}
