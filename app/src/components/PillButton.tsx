import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Text} from 'react-native-paper';
import {colors, radius, sizes, space} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const KINDS = {
  primary: {fill: colors.navy, edge: colors.navy, ink: colors.onNavy},
  secondary: {fill: colors.card, edge: colors.navy, ink: colors.navy},
  danger: {fill: colors.red, edge: colors.red, ink: colors.onNavy},
  plain: {fill: 'transparent', edge: 'transparent', ink: colors.navy},
};

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's button cuts its label to one line, which large text outgrows. */
export function PillButton({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
}: Props) {
  const {fill, edge, ink} = KINDS[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.pill,
        {backgroundColor: fill, borderColor: edge},
        disabled && styles.disabled,
        style,
      ]}>
      {busy ? (
        <ActivityIndicator color={ink} style={styles.spinner} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="labelLarge" style={[styles.label, {color: ink}]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: sizes.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    borderWidth: 1.5,
  },
  spinner: {width: sizes.icon},
  label: {flexShrink: 1, textAlign: 'center'},
  disabled: {opacity: 0.45},
});
