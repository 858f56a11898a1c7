import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../context/theme.context';
import {RADII} from '../utils/theme';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

export function Card({
  isLarge,
  style,
  ...props
}: ViewProps & {isLarge?: boolean}): ReactElement {
  const {colors} = useTheme();
  const paint = {backgroundColor: colors.card, borderColor: colors.border};
  return (
    <View
      {...props}
      style={[styles.card, isLarge && styles.large, paint, style]}
    />
  );
}

/** A card in a list. The chosen one is outlined while its detail is beside the list. */
export function TouchableCard({
  isChosen,
  style,
  ...props
}: TouchableProps & {isChosen?: boolean}): ReactElement {
  const {colors} = useTheme();
  const paint = {
    backgroundColor: colors.card,
    borderColor: isChosen ? colors.primary : colors.border,
    boxShadow: isChosen ? `0 0 0 1px ${colors.primary}` : undefined,
  };
  return <Touchable {...props} style={[styles.card, paint, style]} />;
}

export function Divider(): ReactElement {
  return (
    <View
      style={[styles.divider, {backgroundColor: useTheme().colors.divider}]}
    />
  );
}

/** A card of rows with a line between each two. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
  return (
    <Card className="overflow-hidden">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  title: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({title, aside, children}: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2 pl-1">
        <Text
          variant="label"
          tone="muted"
          role="heading"
          aria-level={2}
          numberOfLines={2}
          className="shrink">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 1, borderRadius: RADII.card},
  large: {borderRadius: RADII.largeCard},
  divider: {height: 1},
});
