import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

interface CardRowProps {
  /** Each card's share of the width. With none, the cards stand one under another. */
  shares: readonly number[] | false;
  children: ReactNode;
}

export function CardRow({shares, children}: CardRowProps): ReactElement {
  return shares ? (
    <View className="grow flex-row gap-3">
      {Children.toArray(children).map((card, index) => (
        <View key={index} style={{flex: shares[index]}}>
          {card}
        </View>
      ))}
    </View>
  ) : (
    <View className="gap-3">{children}</View>
  );
}
