import type {CSSProperties, ReactElement} from 'react';
import {useTheme} from '../../context/theme.context';
import {FONTS} from '../../utils/theme';
import type {DateInputProps} from '../device';

const EARLIEST = '1900-01-01';

export function DateInput({
  label,
  value,
  onChange,
}: DateInputProps): ReactElement {
  const {colors, scheme} = useTheme();
  const style: CSSProperties = {
    ...input,
    color: colors.text,
    colorScheme: scheme,
  };
  return (
    <input
      type="date"
      aria-label={label}
      min={EARLIEST}
      max="9999-12-31"
      // Not controlled: a year passes through 0002 and 0020 as it is typed.
      defaultValue={value}
      ref={element => {
        if (element && element !== document.activeElement) {
          element.value = value ?? '';
        }
      }}
      onChange={({target}) =>
        onChange(target.value >= EARLIEST ? target.value : undefined)
      }
      style={style}
    />
  );
}

const input: CSSProperties = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  padding: '0 14px',
  border: 0,
  borderRadius: 'inherit',
  background: 'transparent',
  fontFamily: FONTS.medium,
  fontSize: 16,
};
