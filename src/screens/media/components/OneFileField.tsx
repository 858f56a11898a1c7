import type {ReactElement, ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {Section} from '../../../components/Card';
import type {FieldProps} from '../../../components/fields/FieldFrame';
import {Uploader} from './Uploader';

interface OneFileFieldProps extends FieldProps<string | undefined> {
  kind: 'image' | 'video';
  addLabel: string;
  removeLabel: string;
  renderFile: (url: string) => ReactNode;
}

export function OneFileField(props: OneFileFieldProps): ReactElement {
  const {label, value, onChange, kind, addLabel, removeLabel} = props;
  const remove = (
    <Button
      label={removeLabel}
      icon="trash-can-outline"
      kind="quiet"
      isSmall
      onPress={() => onChange(undefined)}
    />
  );
  return (
    <Section title={label} aside={value ? remove : undefined}>
      {value ? (
        props.renderFile(value)
      ) : (
        <Uploader
          label={addLabel}
          kind={kind}
          howMany="one"
          onUploaded={onChange}
        />
      )}
    </Section>
  );
}
