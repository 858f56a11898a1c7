import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../Text';

interface FieldGroupProps {
  title: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function FieldGroup({
  title,
  aside,
  children,
}: FieldGroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} className="gap-3 pt-2">
      <View className="flex-row items-center justify-between pl-1">
        <Text variant="heading">{title}</Text>
        {aside}
      </View>
      {children}
    </View>
  );
}
