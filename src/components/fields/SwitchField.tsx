import type {ReactElement} from 'react';
import {Card} from '../Card';
import {Row, Toggle} from '../Row';
import type {FieldProps} from './FieldFrame';

export function SwitchField({
  label,
  hint,
  value,
  onChange,
}: FieldProps<boolean>): ReactElement {
  return (
    <Card>
      <Row title={label} detail={hint}>
        <Toggle label={label} isOn={value} onChange={onChange} />
      </Row>
    </Card>
  );
}
