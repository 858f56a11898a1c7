import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';

interface ChartCardProps {
  title: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function ChartCard({
  title,
  aside,
  children,
}: ChartCardProps): ReactElement {
  return (
    <Card isLarge role="group" aria-label={title} className="grow gap-2 p-5">
      <View className="flex-row items-start justify-between gap-3">
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          className="shrink">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </Card>
  );
}
