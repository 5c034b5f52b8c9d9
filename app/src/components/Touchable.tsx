import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything tappable: a button to screen readers, and dimmed while pressed. */
export function Touchable({style, ...props}: Props) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
