import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

interface KeyEvent {
  key: string;
  preventDefault: () => void;
  currentTarget: {role?: string; click?: () => void};
}

// In a browser Space presses a button by itself, but not a checkbox, a radio button or a tab.
function pressWithSpace(event: KeyEvent): void {
  if (event.key === ' ' && event.currentTarget.role !== 'button') {
    event.preventDefault();
    event.currentTarget.click?.();
  }
}

/** Anything that can be tapped. It shows that it was. */
export function Touchable({style, ...props}: TouchableProps): ReactElement {
  // NativeWind drops a style given as a function, so the pressed state is ours.
  const [isPressed, setPressed] = useState(false);
  return (
    <Pressable
      role="button"
      {...props}
      {...(props.role && ({onKeyDown: pressWithSpace} as object))}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[
        style,
        isPressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
