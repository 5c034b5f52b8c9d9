import {StyleSheet, View, type ViewProps} from 'react-native';
import {Text} from 'react-native-paper';
import {colors, radius, shadow, space} from '../theme';

interface Props extends ViewProps {
  title?: string;
}

export function Card({title, style, children, ...props}: Props) {
  return (
    <View {...props} style={[styles.card, style]}>
      {title !== undefined && (
        <Text variant="titleMedium" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
});
